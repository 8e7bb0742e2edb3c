import { AppState } from "react-native";

import { deviceAppLifecycle } from "./appLifecycle";

const addEventListener = jest.mocked(AppState.addEventListener);

it.each([
  ["active", "active"],
  ["background", "background"],
  ["inactive", "inactive"],
  ["unknown", "inactive"],
] as const)("reads the status %s as %s", (status, expected) => {
  AppState.currentState = status;

  expect(deviceAppLifecycle.getState()).toBe(expected);
});

it("passes a change to its listener", () => {
  const listener = jest.fn();
  deviceAppLifecycle.subscribe(listener);

  addEventListener.mock.lastCall?.[1]("background");

  expect(listener.mock.calls).toEqual([["background"]]);
});

it("removes the native subscription", () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = deviceAppLifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
