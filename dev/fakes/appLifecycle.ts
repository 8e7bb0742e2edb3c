import type { AppLifecycle, AppLifecycleState } from "@/services/appLifecycle";

import type { DevOptions } from "../DevOptions";
import { CLOCK_OFFSET_OPTION } from "./clock";
import { REGION_OPTION, TEXT_SIZE_OPTION } from "./deviceSettings";

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: AppLifecycleState): void;
}

/** On a phone these change in the system settings, so the app reads them on a lifecycle event. */
const SYSTEM_SETTING_OPTIONS = [CLOCK_OFFSET_OPTION, REGION_OPTION, TEXT_SIZE_OPTION];

export function createFakeAppLifecycle(options: DevOptions): FakeAppLifecycle {
  const listeners = new Set<(state: AppLifecycleState) => void>();
  let currentState: AppLifecycleState = "active";

  function setState(state: AppLifecycleState): void {
    currentState = state;
    listeners.forEach((listener) => listener(state));
  }

  options.subscribe((name) => {
    if (SYSTEM_SETTING_OPTIONS.includes(name) && currentState === "active") setState("active");
  });

  return {
    getState: () => currentState,
    setState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
