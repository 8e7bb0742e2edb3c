import { AppState, type AppStateStatus } from "react-native";

import type { AppLifecycle, AppLifecycleState } from "../appLifecycle";

function toLifecycleState(status: AppStateStatus): AppLifecycleState {
  return status === "active" || status === "background" ? status : "inactive";
}

export const deviceAppLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (status) =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};
