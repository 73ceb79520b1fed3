import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { HapticsService } from "../services";

/** Haptic feedback is optional, so its failure is not an error. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const deviceHaptics: HapticsService = {
  notifySuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
  notifySelection: () => ignoreRejection(selectionAsync()),
};
