/** "unavailable" means that the device has no passcode. */
export type AuthenticationResult = "success" | "canceled" | "failed" | "lockedOut" | "unavailable";

export interface DeviceAuthenticator {
  /** Resolves with true if the device has a passcode, with or without biometrics. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt. Screens call it through `useAuthenticate`. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
