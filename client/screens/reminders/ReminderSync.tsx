import { useEffect } from "react";

import { showToast } from "@/components/Toast";
import { useServices } from "@/context/ServicesContext";
import { useExternalActivity } from "@/hooks/useExternalActivity";
import { useIsLocked } from "@/hooks/useIsLocked";
import { useChangeSettings, useSettings } from "@/hooks/useSettings";

import { PERMISSION_MESSAGE, SCHEDULING_ERROR_MESSAGE } from "./reminderMessages";

/**
 * Applies the stored reminder settings to the device whenever they change and on resume, and turns
 * them off if the device refuses. It waits for unlock, so that the user sees the explanation.
 */
export function ReminderSync(): null {
  const { appLifecycle, reminderScheduler } = useServices();
  const { reminderTime, reminderDays } = useSettings();
  const changeSettings = useChangeSettings();
  const runExternalActivity = useExternalActivity();
  const isLocked = useIsLocked();

  useEffect(() => {
    if (isLocked) return undefined;
    if (reminderTime === null) {
      reminderScheduler.cancelAll().catch(() =>
        showToast({
          tone: "error",
          message: "Your phone couldn’t clear its reminders, so one may still arrive.",
        }),
      );
      return undefined;
    }

    let isStale = false;

    async function disableReminders(message: string): Promise<void> {
      if (isStale) return;
      if (await changeSettings({ reminderTime: null })) showToast({ tone: "error", message });
    }

    async function applySchedule(time: string, canPrompt: boolean): Promise<void> {
      try {
        const hasPermission =
          (await reminderScheduler.hasPermission()) ||
          (canPrompt && (await runExternalActivity(() => reminderScheduler.requestPermission())));
        if (!hasPermission) await disableReminders(PERMISSION_MESSAGE);
        else if (!isStale) await reminderScheduler.schedule(time, reminderDays);
      } catch {
        await disableReminders(SCHEDULING_ERROR_MESSAGE);
      }
    }

    // A restored reminder can arrive on a device that has never been asked for permission.
    void applySchedule(reminderTime, true);
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state === "active") void applySchedule(reminderTime, false);
    });
    return () => {
      isStale = true;
      unsubscribe();
    };
  }, [
    appLifecycle,
    changeSettings,
    isLocked,
    reminderDays,
    reminderScheduler,
    reminderTime,
    runExternalActivity,
  ]);

  return null;
}
