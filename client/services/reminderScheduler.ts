export interface ReminderScheduler {
  /** Shows the system prompt if it may still be shown. Resolves with whether permission is granted. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /**
   * Replaces the schedule, or rejects and leaves nothing scheduled. `time` is local `HH:mm`, and
   * weekday 0 in `days` is Sunday.
   */
  schedule(time: string, days: readonly number[]): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Calls `listener` once per tap on a reminder, including the tap that launched the app.
   * Returns the function that removes `listener`.
   */
  subscribeToTaps(listener: () => void): () => void;
}
