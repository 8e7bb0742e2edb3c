import { useState } from "react";

import { showToast } from "@/components/Toast";
import { useServices } from "@/context/ServicesContext";
import { DEFAULT_REMINDER_TIME } from "@/domain/reminders";
import { useExternalActivity } from "@/hooks/useExternalActivity";
import { useChangeSettings, useSettings } from "@/hooks/useSettings";

import { SCHEDULING_ERROR_MESSAGE } from "./reminderMessages";

interface ReminderSettings {
  /** Null while reminders are off. */
  time: string | null;
  days: readonly number[];
  isEnabling: boolean;
  isPermissionDenied: boolean;
  /** True after an attempt to deselect the only selected day. */
  isDayRequired: boolean;
  setEnabled: (isEnabled: boolean) => Promise<void>;
  setTime: (time: string) => void;
  toggleDay: (weekday: number) => void;
}

/** Edits the stored settings, which `ReminderSync` then applies to the device. */
export function useReminderSettings(): ReminderSettings {
  const { reminderScheduler } = useServices();
  const { reminderTime, reminderDays } = useSettings();
  const changeSettings = useChangeSettings();
  const runExternalActivity = useExternalActivity();
  const [previousTime, setPreviousTime] = useState(DEFAULT_REMINDER_TIME);
  const [isEnabling, setIsEnabling] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [isDayRequired, setIsDayRequired] = useState(false);

  /** Schedules before it commits, so that the toggle never shows a reminder that the device refused. */
  async function enableReminders(): Promise<void> {
    setIsEnabling(true);
    try {
      const isGranted = await runExternalActivity(() => reminderScheduler.requestPermission());
      setIsPermissionDenied(!isGranted);
      if (!isGranted) return;
      await reminderScheduler.schedule(previousTime, reminderDays);
      const isSaved = await changeSettings({ reminderTime: previousTime });
      if (!isSaved) await reminderScheduler.cancelAll();
    } catch {
      showToast({ tone: "error", message: SCHEDULING_ERROR_MESSAGE });
    } finally {
      setIsEnabling(false);
    }
  }

  async function disableReminders(): Promise<void> {
    setPreviousTime(reminderTime ?? previousTime);
    await changeSettings({ reminderTime: null });
  }

  function toggleDay(weekday: number): void {
    const nextDays = reminderDays.includes(weekday)
      ? reminderDays.filter((day) => day !== weekday)
      : [...new Set([...reminderDays, weekday])].sort();
    setIsDayRequired(nextDays.length === 0);
    if (nextDays.length > 0) void changeSettings({ reminderDays: nextDays });
  }

  return {
    time: reminderTime,
    days: reminderDays,
    isEnabling,
    isPermissionDenied,
    isDayRequired,
    setEnabled: (isEnabled) => (isEnabled ? enableReminders() : disableReminders()),
    setTime: (time) => void changeSettings({ reminderTime: time }),
    toggleDay,
  };
}
