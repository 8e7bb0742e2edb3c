import { openSettings, openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";

import { deviceLinkOpener } from "./linkOpener";

jest.mock("expo-linking", () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

it("opens a page in the in-app browser", async () => {
  await deviceLinkOpener.openInAppBrowser("https://example.com/source");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/source");
});

it("rejects when the device has no browser", async () => {
  jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error("No matching browser activity"));

  await expect(deviceLinkOpener.openInAppBrowser("https://example.com")).rejects.toThrow(
    "No matching browser activity",
  );
});

it("passes an external URL to the system", async () => {
  await deviceLinkOpener.openExternalUrl("https://example.com/subscriptions");

  expect(openURL).toHaveBeenCalledWith("https://example.com/subscriptions");
});

it("opens the system settings", async () => {
  await deviceLinkOpener.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
