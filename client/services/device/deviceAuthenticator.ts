import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from "expo-local-authentication";

import type { AuthenticationResult, DeviceAuthenticator } from "../deviceAuthenticator";

const RESULT_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  user_cancel: "canceled",
  app_cancel: "canceled",
  system_cancel: "canceled",
  lockout: "lockedOut",
  not_enrolled: "unavailable",
  passcode_not_set: "unavailable",
};

async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const deviceAuthenticator: DeviceAuthenticator = {
  isAvailable,
  async authenticate(promptMessage) {
    const response = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (response.success) return "success";
    const result = RESULT_BY_ERROR[response.error] ?? "failed";
    // "unavailable" disables the lock, and on iOS `not_enrolled` refers to biometrics alone.
    return result === "unavailable" && (await isAvailable()) ? "failed" : result;
  },
};
