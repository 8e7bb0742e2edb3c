import type { ReminderScheduler } from "@/services/reminderScheduler";

import type { DevOptions } from "../DevOptions";

export interface FakeReminderScheduler extends ReminderScheduler {
  calls: ("requestPermission" | "schedule" | "cancelAll")[];
  currentSchedule: { time: string; days: readonly number[] } | null;
  /** A tap with no subscriber is delivered to the next one, as on a cold start. */
  simulateTap(): void;
}

export function createFakeReminderScheduler(options: DevOptions): FakeReminderScheduler {
  const getPermission = options.defineOption("Notification permission", ["granted", "denied"]);
  const getScheduling = options.defineOption("Reminder scheduling", ["works", "fails"]);
  const listeners = new Set<() => void>();
  let hasPendingTap = false;

  return {
    calls: [],
    currentSchedule: null,
    hasPermission: async () => getPermission() === "granted",
    requestPermission() {
      this.calls.push("requestPermission");
      return this.hasPermission();
    },
    async schedule(time, days) {
      this.calls.push("schedule");
      this.currentSchedule = null;
      if (getScheduling() === "fails") throw new Error("Simulated fault: scheduling fails");
      this.currentSchedule = { time, days };
    },
    async cancelAll() {
      this.calls.push("cancelAll");
      this.currentSchedule = null;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (hasPendingTap) this.simulateTap();
      return () => listeners.delete(listener);
    },
    simulateTap() {
      hasPendingTap = listeners.size === 0;
      listeners.forEach((listener) => listener());
    },
  };
}
