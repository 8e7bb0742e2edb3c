import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { listWeekdays } from "@/domain/dates";
import { parseTime, REMINDER_CONTENT } from "@/domain/reminders";
import { createTaskQueue } from "@/store/taskQueue";

import type { ReminderScheduler } from "../reminderScheduler";

const CHANNEL_ID = "reminders";

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** A request replaces the one with the same identifier, so the schedule is never empty midway. */
async function writeTriggers(time: string, days: readonly number[]): Promise<void> {
  await createChannel();
  for (const weekday of listWeekdays(0)) {
    const identifier = `reminder-${weekday}`;
    if (days.includes(weekday)) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { ...REMINDER_CONTENT, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: CHANNEL_ID,
          // expo-notifications numbers weekdays from 1 (Sunday) to 7.
          weekday: weekday + 1,
          ...parseTime(time),
        },
      });
    } else {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

async function replaceSchedule(time: string, days: readonly number[]): Promise<void> {
  try {
    await writeTriggers(time, days);
  } catch (error) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    throw error;
  }
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  const enqueueTask = createTaskQueue();

  // Without a handler, a reminder that is due while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android shows the permission prompt only once a channel exists.
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    schedule: (time, days) => enqueueTask(() => replaceSchedule(time, days)),
    cancelAll: () => enqueueTask(() => Notifications.cancelAllScheduledNotificationsAsync()),
    subscribeToTaps(listener) {
      function handleTap(): void {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      if (Notifications.getLastNotificationResponse()) handleTap();
      return () => subscription.remove();
    },
  };
}
