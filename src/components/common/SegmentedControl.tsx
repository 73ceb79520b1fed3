import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useServices } from "../../services/ServicesContext";
import { useTheme } from "../../theme/ThemeProvider";

interface SegmentedControlProps<Value extends string> {
  /** For screen readers. */
  label: string;
  /** The label of each value, in display order. */
  options: Readonly<Record<Value, string>>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
  size?: "regular" | "compact";
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  size = "regular",
}: SegmentedControlProps<Value>): ReactElement {
  const { tw } = useTheme();
  const { haptics } = useServices();
  const isCompact = size === "compact";

  function selectOption(option: Value): void {
    haptics.notifySelection();
    onChange(option);
  }

  // Each segment is a 44-point target; a compact control only draws a shorter track behind them.
  return (
    <View role="radiogroup" aria-label={label} style={tw`max-w-full flex-row flex-wrap px-1`}>
      <View
        style={tw.style(
          "absolute inset-x-0 rounded-control border border-border bg-surface",
          isCompact ? "inset-y-1" : "inset-y-0",
        )}
      />
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => selectOption(option)}
          style={tw.style("min-h-11 min-w-11 grow", isCompact ? "py-2" : "py-1")}
        >
          <View
            style={tw.style(
              "grow items-center justify-center rounded-xl px-1",
              option === value && "bg-accent/12",
            )}
          >
            <Text variant="captionStrong" color={option === value ? "accent" : "muted"}>
              {options[option]}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
