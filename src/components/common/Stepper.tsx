import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Figure } from "./Figure";
import { IconButton } from "./IconButton";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useServices } from "../../services/ServicesContext";
import { useTheme } from "../../theme/ThemeProvider";

interface StepperProps {
  /** For screen readers, as in "Increase income growth". */
  label: string;
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  /** Must be exact in binary, such as 1, 0.5 or 0.25. */
  step: number;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  valueText,
  minimum,
  maximum,
  step,
  onChange,
}: StepperProps): ReactElement {
  const { tw } = useTheme();
  const { haptics } = useServices();
  const [hasChanged, setHasChanged] = useState(false);
  useAnnouncement(hasChanged ? valueText : undefined);

  function changeValue(nextValue: number): void {
    haptics.notifySelection();
    setHasChanged(true);
    onChange(nextValue);
  }

  return (
    <View style={tw`flex-row items-center justify-between gap-1`}>
      <IconButton
        variant="filled"
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={value <= minimum}
        onPress={() => changeValue(value - step)}
      />
      <Figure variant="title" style={tw`min-w-13 text-center`}>
        {valueText}
      </Figure>
      <IconButton
        variant="filled"
        icon="add"
        label={`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => changeValue(value + step)}
      />
    </View>
  );
}
