import { Easing, type WithTimingConfig } from "react-native-reanimated";

/** Reanimated skips a timing animation when the system's reduce-motion setting is on. */
export const TRANSITION: WithTimingConfig = { duration: 250, easing: Easing.out(Easing.cubic) };
