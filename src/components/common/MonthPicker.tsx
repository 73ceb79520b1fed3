import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { GridOption } from "./GridOption";
import { Stepper } from "./Stepper";
import { CALENDAR_MONTHS, isMonthAfter, isSameMonth, type YearMonth } from "../../domain/yearMonth";
import { useTheme } from "../../theme/ThemeProvider";
import { formatMonth, formatShortMonthName } from "../../utils/formatDate";

interface MonthPickerProps {
  value: YearMonth;
  minimum: YearMonth;
  maximum: YearMonth;
  onChange(value: YearMonth): void;
}

export function MonthPicker({ value, minimum, maximum, onChange }: MonthPickerProps): ReactElement {
  const { tw } = useTheme();
  const [year, setYear] = useState(value.year);

  function renderMonth(month: number): ReactElement {
    const option = { year, month };
    return (
      <GridOption
        key={month}
        text={formatShortMonthName(month)}
        label={formatMonth(option)}
        columnCount={3}
        isSelected={isSameMonth(option, value)}
        isDisabled={isMonthAfter(minimum, option) || isMonthAfter(option, maximum)}
        onPress={() => onChange(option)}
      />
    );
  }

  return (
    <View style={tw`gap-3`}>
      <Stepper
        label="year"
        value={year}
        valueText={String(year)}
        minimum={minimum.year}
        maximum={maximum.year}
        step={1}
        onChange={setYear}
      />
      <View role="radiogroup" aria-label="Month" style={tw`-m-1 flex-row flex-wrap`}>
        {CALENDAR_MONTHS.map(renderMonth)}
      </View>
    </View>
  );
}
