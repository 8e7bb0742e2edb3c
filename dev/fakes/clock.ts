import type { Clock } from "@/services/clock";

import type { DevOptions } from "../DevOptions";

export interface FakeClock extends Clock {
  /** Moves the clock, which keeps running from `now`. */
  setNow(now: Date): void;
}

export const CLOCK_OFFSET_OPTION = "Clock offset";

export function createFakeClock(options: DevOptions): FakeClock {
  return {
    getNow: () => new Date(Date.now() + Number(options.values[CLOCK_OFFSET_OPTION] ?? 0)),
    setNow: (now) => options.setValue(CLOCK_OFFSET_OPTION, String(now.getTime() - Date.now())),
  };
}
