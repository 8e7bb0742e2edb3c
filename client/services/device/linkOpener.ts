import { openSettings, openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";

import type { LinkOpener } from "../linkOpener";

export const deviceLinkOpener: LinkOpener = {
  async openInAppBrowser(url) {
    await openBrowserAsync(url);
  },
  async openExternalUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
