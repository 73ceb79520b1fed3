import { useEffect } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { TRANSITION } from "../theme/motion";

/** Returns a shared value that starts at `initialValue` and animates to each `targetValue`. */
export function useAnimatedNumber(
  targetValue: number,
  initialValue: number = targetValue,
): SharedValue<number> {
  const animatedValue = useSharedValue(initialValue);
  useEffect(() => {
    animatedValue.set(withTiming(targetValue, TRANSITION));
  }, [animatedValue, targetValue]);
  return animatedValue;
}
