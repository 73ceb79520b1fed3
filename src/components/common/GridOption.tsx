import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useTheme } from "../../theme/ThemeProvider";

/** A larger label would not fit a column of the grid. */
const MAX_FONT_SCALE = 1.6;

interface GridOptionProps {
  text: string;
  /** For screen readers. */
  label: string;
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** One radio cell in a wrapping row. */
export function GridOption({
  text,
  label,
  columnCount,
  isSelected,
  isDisabled,
  onPress,
}: GridOptionProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[tw`p-1`, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
    >
      <View
        style={tw.style(
          "min-h-11 items-center justify-center rounded-control",
          isSelected ? "bg-accent" : "bg-raised",
        )}
      >
        <Text
          variant="strong"
          color={isSelected ? "onAccent" : "text"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}
