import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { deviceAuthenticator } from "./deviceAuthenticator";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  [SecurityLevel.NONE, false],
  [SecurityLevel.SECRET, true],
])("at security level %i, isAvailable is %s", async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await deviceAuthenticator.isAvailable()).toBe(expected);
});

it("authenticates with the passcode fallback left enabled", async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await deviceAuthenticator.authenticate("Unlock")).toBe("success");
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: "Unlock",
    requireConfirmation: false,
  });
});

it.each([
  ["user_cancel", SecurityLevel.SECRET, "canceled"],
  ["system_cancel", SecurityLevel.SECRET, "canceled"],
  ["app_cancel", SecurityLevel.SECRET, "canceled"],
  ["lockout", SecurityLevel.SECRET, "lockedOut"],
  ["authentication_failed", SecurityLevel.SECRET, "failed"],
  ["not_available", SecurityLevel.SECRET, "failed"],
  ["not_enrolled", SecurityLevel.SECRET, "failed"],
  ["not_enrolled", SecurityLevel.NONE, "unavailable"],
  ["passcode_not_set", SecurityLevel.NONE, "unavailable"],
] as const)("maps the error %s at security level %i to %s", async (error, level, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await deviceAuthenticator.authenticate("Unlock")).toBe(expected);
});
