import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { HapticsService } from "../services";

export const deviceHaptics: HapticsService = {
  notifySuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  notifySelection: () => void selectionAsync(),
};
