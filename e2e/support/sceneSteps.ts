import type { AppDriver } from "./AppDriver";

type ControlName = string | RegExp;

/** Returns a scene step that opens a stack route and then presses each of `controlNames`. */
export function openRoute(routeName: string, ...controlNames: ControlName[]) {
  return async (app: AppDriver) => {
    await app.navigate(routeName);
    await app.press(...controlNames);
  };
}

/** Like `openRoute`, for a tab. */
export function openTab(tabName: string, ...controlNames: ControlName[]) {
  return async (app: AppDriver) => {
    await app.navigate("Tabs", { screen: tabName });
    await app.press(...controlNames);
  };
}
