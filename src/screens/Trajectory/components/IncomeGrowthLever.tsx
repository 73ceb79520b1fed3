import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { CaptionedTitle, Stepper } from "../../../components/common";
import {
  INCOME_GROWTH_STEP_PCT,
  type Levers,
  MAX_INCOME_GROWTH_PCT,
} from "../../../domain/scenario";
import { useNumberFormatter } from "../../../formatting/FormatterProvider";
import { useTheme } from "../../../theme/ThemeProvider";

interface IncomeGrowthLeverProps {
  incomeGrowthPct: number;
  onChange(changes: Partial<Levers>): void;
}

export const IncomeGrowthLever = memo(function IncomeGrowthLever({
  incomeGrowthPct,
  onChange,
}: IncomeGrowthLeverProps): ReactElement {
  const { tw } = useTheme();
  const { formatPercent } = useNumberFormatter();
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-2 py-3`}>
      <CaptionedTitle title="Income growth" caption="A year, above inflation" />
      <Stepper
        label="income growth"
        value={incomeGrowthPct}
        valueText={formatPercent(incomeGrowthPct)}
        minimum={0}
        maximum={MAX_INCOME_GROWTH_PCT}
        step={INCOME_GROWTH_STEP_PCT}
        onChange={(value) => onChange({ incomeGrowthPct: value })}
      />
    </View>
  );
});
