import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { ChartData } from "./chartData";
import { type ChartLayout, findNearestIndex } from "./chartLayout";
import { ChartTooltip } from "./ChartTooltip";
import { useTheme } from "../../theme/ThemeProvider";

const ACTIVATION_OFFSET = 6;
/** Vertical movement past this, before activation, leaves the touch to the scroll view. */
const SCROLL_OFFSET = 10;

interface ChartScrubberProps {
  data: ChartData;
  layout: ChartLayout;
}

/** Shows the values under a horizontal drag. A tap pins them, and a second tap clears them. */
export function ChartScrubber({ data, layout }: ChartScrubberProps): ReactElement {
  const { tw } = useTheme();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-SCROLL_OFFSET, SCROLL_OFFSET])
    .onUpdate(({ x }) => setSelectedIndex(findNearestIndex(layout, x)))
    .onEnd(() => setSelectedIndex(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(ACTIVATION_OFFSET)
    .onStart(({ x }) => {
      const index = findNearestIndex(layout, x);
      setSelectedIndex(index === selectedIndex ? null : index);
    });

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View collapsable={false} style={tw`absolute inset-0`}>
        {selectedIndex !== null && (
          <ChartTooltip data={data} layout={layout} index={selectedIndex} />
        )}
      </View>
    </GestureDetector>
  );
}
