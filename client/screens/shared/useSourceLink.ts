import { useConfirm } from "@/components/ConfirmDialog";
import { useServices } from "@/context/ServicesContext";
import { useExternalActivity } from "@/hooks/useExternalActivity";

import { copyText } from "./copyText";

/** Returns a function that opens `url` in the in-app browser, or offers to copy it if it cannot. */
export function useSourceLink(): (url: string) => Promise<void> {
  const { linkOpener, networkMonitor } = useServices();
  const runExternalActivity = useExternalActivity();
  const requestConfirmation = useConfirm();

  async function offerCopy(url: string, title: string, message: string): Promise<void> {
    if (
      await requestConfirmation({
        title,
        message,
        confirmLabel: "Copy link",
        cancelLabel: "Not now",
      })
    ) {
      await copyText(url, "Link copied");
    }
  }

  return async (url) => {
    try {
      if (await networkMonitor.isOnline()) {
        await runExternalActivity(() => linkOpener.openInAppBrowser(url));
      } else {
        await offerCopy(
          url,
          "You’re offline.",
          "This page needs a connection. Copy the link to read it later.",
        );
      }
    } catch {
      await offerCopy(url, "That page didn’t open.", "Copy the link and try it in your browser.");
    }
  };
}
