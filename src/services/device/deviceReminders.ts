import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Linking } from "react-native";

import type { ReminderService } from "../reminders";

/** Scheduling an existing identifier replaces its request, on both platforms. */
const NOTIFICATION_ID = "monthly-close";
const CHANNEL_ID = "monthly-reminder";
const REMINDER_HOUR = 9;

// Without a handler, a notification that arrives in the foreground is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function hasPermission(): Promise<boolean> {
  const { granted } = await getPermissionsAsync();
  // Android users can block the channel and leave the permission granted. It is null on iOS.
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return granted && channel?.importance !== AndroidImportance.NONE;
}

async function requestPermission(): Promise<boolean> {
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true, allowBadge: false } });
  return hasPermission();
}

function openSystemSettings(): Promise<void> {
  return Linking.openSettings();
}

async function setSchedule(dayOfMonth: number | null): Promise<void> {
  if (dayOfMonth === null) {
    await cancelScheduledNotificationAsync(NOTIFICATION_ID);
    return;
  }
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: "Monthly reminder",
    importance: AndroidImportance.DEFAULT,
  });
  await scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      title: "Time to close your month",
      body: "Add your income and spending to see what you kept.",
      sound: true,
    },
    trigger: {
      type: SchedulableTriggerInputTypes.MONTHLY,
      channelId: CHANNEL_ID,
      day: dayOfMonth,
      hour: REMINDER_HOUR,
      minute: 0,
    },
  });
}

function subscribeToTaps(listener: () => void): () => void {
  // Both platforms store a response before they emit its event. Clearing it delivers a launch tap
  // once, whether its event arrives before or after the subscription.
  function deliverStoredTap(): void {
    if (!getLastNotificationResponse()) return;
    clearLastNotificationResponse();
    listener();
  }

  const subscription = addNotificationResponseReceivedListener(deliverStoredTap);
  deliverStoredTap();
  return () => subscription.remove();
}

export const deviceReminders: ReminderService = {
  hasPermission,
  requestPermission,
  openSystemSettings,
  setSchedule,
  subscribeToTaps,
};
