import { Platform } from "react-native";

import { createDeviceReminderScheduler } from "./reminderScheduler";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: "weekly" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock<Record<string, jest.Mock>>("expo-notifications");
const triggerByIdentifier = new Map<string, object>();

beforeEach(() => {
  jest.clearAllMocks();
  triggerByIdentifier.clear();
  library.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) =>
    triggerByIdentifier.set(identifier, trigger),
  );
  library.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
    triggerByIdentifier.delete(identifier),
  );
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    triggerByIdentifier.clear(),
  );
  library.getLastNotificationResponse.mockReturnValue(null);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
});

it("schedules one weekly trigger per day, with Sunday as weekday 1", async () => {
  await createDeviceReminderScheduler().schedule("07:05", [0, 6]);

  expect([...triggerByIdentifier.values()]).toEqual([
    { type: "weekly", channelId: "reminders", weekday: 1, hour: 7, minute: 5 },
    { type: "weekly", channelId: "reminders", weekday: 7, hour: 7, minute: 5 },
  ]);
});

it("keeps only the last of two overlapping schedules", async () => {
  const scheduler = createDeviceReminderScheduler();

  await Promise.all([scheduler.schedule("07:05", [0, 1, 6]), scheduler.schedule("18:00", [1])]);

  expect([...triggerByIdentifier.values()]).toMatchObject([{ weekday: 2, hour: 18 }]);
});

it("cancels a schedule that is still being written", async () => {
  const scheduler = createDeviceReminderScheduler();

  await Promise.all([scheduler.schedule("07:05", [0, 6]), scheduler.cancelAll()]);

  expect(triggerByIdentifier.size).toBe(0);
});

it("leaves no partial schedule after a failure", async () => {
  library.cancelScheduledNotificationAsync.mockRejectedValueOnce(new Error("Store failed"));

  await expect(createDeviceReminderScheduler().schedule("07:05", [0])).rejects.toThrow(
    "Store failed",
  );

  expect(triggerByIdentifier.size).toBe(0);
});

it("creates Android's channel before it requests permission", async () => {
  let channelCountAtRequest;
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtRequest = library.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  expect(await createDeviceReminderScheduler().requestPermission()).toBe(true);
  expect(channelCountAtRequest).toBe(Platform.select({ android: 1, ios: 0 }));
});

it("reads the permission from `granted`, not from `status`", async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false, status: "granted" });

  expect(await createDeviceReminderScheduler().hasPermission()).toBe(false);
});

it("shows a reminder that is due while the app is open", async () => {
  createDeviceReminderScheduler();

  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it("reports the tap that launched the app only once", () => {
  library.getLastNotificationResponse.mockReturnValue({ notification: {} });
  const scheduler = createDeviceReminderScheduler();
  const listener = jest.fn();

  scheduler.subscribeToTaps(listener);
  scheduler.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it("reports a tap while the app is running", () => {
  const listener = jest.fn();
  createDeviceReminderScheduler().subscribeToTaps(listener);

  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ notification: {} });

  expect(listener).toHaveBeenCalledTimes(1);
});
