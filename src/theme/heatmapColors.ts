export const AHEAD_COLOR = "#10B981";
export const BEHIND_COLOR = "#EF4444";

const MIN_OPACITY = 0.24;

/** `intensity` is 0 to 1. A cell keeps a visible tint at 0. */
export function getHeatOpacity(intensity: number): number {
  return MIN_OPACITY + (1 - MIN_OPACITY) * intensity;
}
