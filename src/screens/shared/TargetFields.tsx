import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip, NumberField } from "../../components/common";
import type { AmountController } from "../../hooks/useAmountController";
import { useTheme } from "../../theme/ThemeProvider";

const PRESET_TARGETS_PCT = [20, 30, 40, 50];

export function TargetFields({ field }: { field: AmountController }): ReactElement {
  const { tw } = useTheme();
  return (
    <>
      <NumberField
        label="Default target"
        suffix="%"
        text={field.text}
        errorMessage={field.errorMessage}
        onChangeText={field.setText}
      />
      <View style={tw`flex-row flex-wrap justify-center gap-x-2`}>
        {PRESET_TARGETS_PCT.map((targetPct) => (
          <Chip
            key={targetPct}
            label={`${targetPct}%`}
            variant={field.amount?.equals(targetPct) ? "tinted" : "neutral"}
            onPress={() => field.setText(String(targetPct))}
          />
        ))}
      </View>
    </>
  );
}
