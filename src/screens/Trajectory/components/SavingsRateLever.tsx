import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { type AccessibilityActionEvent, View } from "react-native";

import { Figure, Text } from "../../../components/common";
import { MAX_TARGET_PCT } from "../../../domain/limits";
import type { Levers, Scenario } from "../../../domain/scenario";
import { useAmountFormatter, useNumberFormatter } from "../../../formatting/FormatterProvider";
import { useTheme } from "../../../theme/ThemeProvider";
import { clamp } from "../../../utils/clamp";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface SavingsRateLeverProps {
  scenario: Scenario;
  onChange(changes: Partial<Levers>): void;
}

export function SavingsRateLever({ scenario, onChange }: SavingsRateLeverProps): ReactElement {
  const { colorScheme, palette, tw } = useTheme();
  const { formatAmount } = useAmountFormatter();
  const { formatPercent } = useNumberFormatter();
  const { ratePct, monthlySaving, monthlySpend } = scenario;
  const thumbPct = clamp(ratePct.round().toNumber(), 0, MAX_TARGET_PCT);

  function stepRate({ nativeEvent }: AccessibilityActionEvent): void {
    const stepPct = nativeEvent.actionName === "increment" ? 1 : -1;
    onChange({ savingsRatePct: clamp(thumbPct + stepPct, 0, MAX_TARGET_PCT) });
  }

  return (
    <View style={tw`py-3`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <Text variant="strong">Savings rate</Text>
        <Figure>{formatPercent(ratePct)}</Figure>
      </View>
      {/* The native slider never emits its accessibility actions, so this view handles them. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Savings rate"
        aria-valuemin={0}
        aria-valuemax={MAX_TARGET_PCT}
        aria-valuenow={thumbPct}
        aria-valuetext={formatPercent(ratePct)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepRate}
      >
        <Slider
          testID="savings-rate-slider"
          accessibilityRole="none"
          importantForAccessibility="no"
          tapToSeek
          minimumValue={0}
          maximumValue={MAX_TARGET_PCT}
          step={1}
          value={thumbPct}
          onValueChange={(savingsRatePct) => onChange({ savingsRatePct })}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.inputBorder}
          thumbTintColor={colorScheme === "dark" ? palette.text : palette.accent}
          style={tw`h-11`}
        />
      </View>
      <Text variant="caption" color="muted">
        {monthlySaving.lessThan(0) ? "Overspend by" : "Save"} {formatAmount(monthlySaving.abs())}{" "}
        and retire on {formatAmount(monthlySpend)} a month.
      </Text>
    </View>
  );
}
