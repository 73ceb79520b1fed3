import { deviceReminders } from "./deviceReminders";

jest.mock("react-native", () => ({}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { MONTHLY: "monthly" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.requireMock("expo-notifications");
const [foregroundHandler] = notifications.setNotificationHandler.mock.lastCall;

beforeEach(() => jest.resetAllMocks());

it("shows a reminder that arrives in the foreground", async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

describe("permission", () => {
  it.each([true, false])("reads granted: %s without a prompt", async (granted) => {
    notifications.getPermissionsAsync.mockResolvedValue({ granted });

    expect(await deviceReminders.hasPermission()).toBe(granted);
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it("is denied when the Android channel is blocked", async () => {
    notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: notifications.AndroidImportance.NONE,
    });

    expect(await deviceReminders.hasPermission()).toBe(false);
  });

  it.each([true, false])("returns the prompt's result, granted: %s", async (granted) => {
    notifications.requestPermissionsAsync.mockImplementation(async () => {
      notifications.getPermissionsAsync.mockResolvedValue({ granted });
    });

    expect(await deviceReminders.requestPermission()).toBe(granted);
  });
});

describe("setSchedule", () => {
  it("schedules a monthly notification at 09:00 on dayOfMonth", async () => {
    await deviceReminders.setSchedule(28);

    const [{ trigger }] = notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toMatchObject({ type: "monthly", day: 28, hour: 9, minute: 0 });
  });

  it("creates the channel that the trigger names", async () => {
    await deviceReminders.setSchedule(1);

    const [{ trigger }] = notifications.scheduleNotificationAsync.mock.lastCall;
    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      trigger.channelId,
      expect.objectContaining({ name: "Monthly reminder" }),
    );
  });

  it("puts no digit in the notification", async () => {
    await deviceReminders.setSchedule(1);

    const [{ content }] = notifications.scheduleNotificationAsync.mock.lastCall;
    expect(JSON.stringify(content)).not.toMatch(/\d/);
  });

  it("schedules under a fixed identifier, which replaces the previous request", async () => {
    await deviceReminders.setSchedule(15);

    const [{ identifier }] = notifications.scheduleNotificationAsync.mock.lastCall;
    expect(identifier).toBe("monthly-close");
  });

  it("cancels the request for null", async () => {
    await deviceReminders.setSchedule(null);

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("monthly-close");
    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe("subscribeToTaps", () => {
  const listener = jest.fn();

  function storeResponse(): void {
    notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: "default" });
  }

  function emitResponseEvent(): void {
    const [nativeListener] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
    nativeListener();
  }

  beforeEach(() => {
    notifications.clearLastNotificationResponse.mockImplementation(() => {
      notifications.getLastNotificationResponse.mockReturnValue(null);
    });
  });

  it("delivers nothing without a tap", () => {
    deviceReminders.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it("delivers each tap while subscribed", () => {
    deviceReminders.subscribeToTaps(listener);

    storeResponse();
    emitResponseEvent();
    storeResponse();
    emitResponseEvent();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it("delivers a launch tap to the first subscription only", () => {
    storeResponse();

    deviceReminders.subscribeToTaps(listener);
    deviceReminders.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("delivers a launch tap once when its event follows the subscription", () => {
    storeResponse();

    deviceReminders.subscribeToTaps(listener);
    emitResponseEvent();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("removes the native listener on unsubscribe", () => {
    const remove = jest.fn();
    notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = deviceReminders.subscribeToTaps(listener);

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
