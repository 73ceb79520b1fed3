import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { SegmentedControl, Text } from "../../../components/common";
import type { Levers } from "../../../domain/scenario";
import { type Allocation, REAL_RETURN_PCT } from "../../../domain/settings";
import { useTheme } from "../../../theme/ThemeProvider";
import { ALLOCATION_LABELS } from "../../../utils/labels";

interface AllocationLeverProps {
  allocation: Allocation;
  onChange(changes: Partial<Levers>): void;
}

export const AllocationLever = memo(function AllocationLever({
  allocation,
  onChange,
}: AllocationLeverProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2 pb-4 pt-3`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Text variant="strong">Allocation</Text>
        <Text variant="caption" color="muted">
          {REAL_RETURN_PCT[allocation]}% a year after inflation
        </Text>
      </View>
      <SegmentedControl
        label="Allocation"
        options={ALLOCATION_LABELS}
        value={allocation}
        onChange={(value) => onChange({ allocation: value })}
      />
    </View>
  );
});
