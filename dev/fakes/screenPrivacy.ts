import type { ScreenPrivacy } from "@/services/screenPrivacy";

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isEnabled: boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  return {
    isEnabled: false,
    async setEnabled(isEnabled) {
      this.isEnabled = isEnabled;
    },
  };
}
