import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { deviceScreenPrivacy } from "./screenPrivacy";

jest.mock("expo-screen-capture", () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const [enableProtection, disableProtection] =
  Platform.OS === "android"
    ? [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync]
    : [
        ScreenCapture.enableAppSwitcherProtectionAsync,
        ScreenCapture.disableAppSwitcherProtectionAsync,
      ];

beforeEach(() => jest.clearAllMocks());

it("enables the platform's protection", async () => {
  await deviceScreenPrivacy.setEnabled(true);

  expect(enableProtection).toHaveBeenCalledTimes(1);
});

it("disables the platform's protection", async () => {
  await deviceScreenPrivacy.setEnabled(false);

  expect(disableProtection).toHaveBeenCalledTimes(1);
});
