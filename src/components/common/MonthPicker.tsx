import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Stepper } from "./Stepper";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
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
    const isSelected = isSameMonth(option, value);
    return (
      <Touchable
        key={month}
        role="radio"
        aria-label={formatMonth(option)}
        aria-checked={isSelected}
        disabled={isMonthAfter(minimum, option) || isMonthAfter(option, maximum)}
        onPress={() => onChange(option)}
        style={tw.style(
          "min-h-12 grow basis-[30%] items-center justify-center rounded-control",
          isSelected ? "bg-accent" : "bg-raised",
        )}
      >
        <Text variant="strong" color={isSelected ? "onAccent" : "text"}>
          {formatShortMonthName(month)}
        </Text>
      </Touchable>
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
      <View role="radiogroup" aria-label="Month" style={tw`flex-row flex-wrap gap-2`}>
        {CALENDAR_MONTHS.map(renderMonth)}
      </View>
    </View>
  );
}
