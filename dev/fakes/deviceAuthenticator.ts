import type { DeviceAuthenticator } from "@/services/deviceAuthenticator";

import type { DevOptions } from "../DevOptions";

export interface FakeDeviceAuthenticator extends DeviceAuthenticator {
  promptMessages: string[];
}

export function createFakeDeviceAuthenticator(options: DevOptions): FakeDeviceAuthenticator {
  const getResult = options.defineOption("Authentication", [
    "success",
    "canceled",
    "failed",
    "lockedOut",
    "unavailable",
  ]);
  const promptMessages: string[] = [];

  return {
    promptMessages,
    isAvailable: async () => getResult() !== "unavailable",
    async authenticate(promptMessage) {
      promptMessages.push(promptMessage);
      return getResult();
    },
  };
}
