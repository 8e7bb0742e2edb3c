import type { LinkOpener } from "@/services/linkOpener";

export interface FakeLinkOpener extends LinkOpener {
  openedUrls: string[];
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const openedUrls: string[] = [];
  async function recordUrl(url: string): Promise<void> {
    openedUrls.push(url);
  }
  return {
    openedUrls,
    openInAppBrowser: recordUrl,
    openExternalUrl: recordUrl,
    openSystemSettings: () => recordUrl("app-settings:"),
  };
}
