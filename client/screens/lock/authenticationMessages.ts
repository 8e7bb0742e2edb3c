import type { AuthenticationResult } from "@/services/deviceAuthenticator";

export const ERROR_MESSAGE_BY_RESULT: Partial<Record<AuthenticationResult, string>> = {
  failed: "Your phone couldn’t tell it was you. Try again.",
  lockedOut: "Too many tries. Wait a moment, then try again.",
};
