import type { AuthenticationResult } from "@/services/deviceAuthenticator";

import { LockSession } from "./LockSession";
import { DevOptions } from "../../dev/DevOptions";
import { createFakeAppLifecycle } from "../../dev/fakes/appLifecycle";

const authenticate = jest.fn<Promise<AuthenticationResult>, [string]>();
let session: LockSession;

beforeEach(async () => {
  session = new LockSession({
    appLifecycle: createFakeAppLifecycle(new DevOptions()),
    clock: { getNow: () => new Date() },
    deviceAuthenticator: { authenticate, isAvailable: async () => true },
  });
  authenticate.mockResolvedValue("success");
  await session.authenticate("Unlock");
  authenticate.mockClear();
});

function startPendingActivity() {
  void session.runExternalActivity(() => new Promise(() => undefined));
}

function simulateBackground(durationMs: number) {
  session.handleLifecycleChange("background");
  jest.setSystemTime(Date.now() + durationMs);
  session.handleLifecycleChange("active");
}

it.each([
  [60_000, true],
  [60_001, false],
  [-1, false],
])("after %i ms in an external activity, isAuthenticated is %s", (durationMs, expected) => {
  startPendingActivity();

  simulateBackground(durationMs);

  expect(session.getState().isAuthenticated).toBe(expected);
});

it.each([
  [0, true],
  [1001, false],
])(
  "leaving %i ms after a task that resolved at once sets isAuthenticated to %s",
  async (delayMs, expected) => {
    await session.runExternalActivity(async () => undefined);
    jest.advanceTimersByTime(delayMs);

    simulateBackground(5000);

    expect(session.getState().isAuthenticated).toBe(expected);
  },
);

it("defers the lock only once for a finished activity", async () => {
  await session.runExternalActivity(async () => simulateBackground(0));

  simulateBackground(0);

  expect(session.getState().isAuthenticated).toBe(false);
});

it("stops deferring the lock for a task that never settles", () => {
  startPendingActivity();
  jest.advanceTimersByTime(60_001);

  session.handleLifecycleChange("background");

  expect(session.getState().isAuthenticated).toBe(false);
});

it("stops deferring the lock after a task rejects", async () => {
  const activity = session.runExternalActivity(() => Promise.reject(new Error("Picker failed")));
  await expect(activity).rejects.toThrow("Picker failed");
  jest.advanceTimersByTime(2000);

  simulateBackground(0);

  expect(session.getState().isAuthenticated).toBe(false);
});

it("shows one prompt at a time", async () => {
  const results = await Promise.all([
    session.authenticate("First"),
    session.authenticate("Second"),
  ]);

  expect(results).toEqual(["success", "canceled"]);
  expect(authenticate.mock.calls).toEqual([["First"]]);
});

it("reports a rejected prompt as a failure", async () => {
  authenticate.mockRejectedValue(new Error("Missing activity"));

  expect(await session.authenticate("Unlock")).toBe("failed");
});

it("stays authenticated when a slow PIN entry succeeds before the app is active", async () => {
  const prompt = session.authenticate("Unlock");
  session.handleLifecycleChange("background");
  jest.advanceTimersByTime(120_000);
  await prompt;

  session.handleLifecycleChange("active");

  expect(session.getState().isAuthenticated).toBe(true);
});
