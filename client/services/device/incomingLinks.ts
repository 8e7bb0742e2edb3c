import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

import type { IncomingLinks } from "../incomingLinks";

export const deviceIncomingLinks: IncomingLinks = {
  subscribe(listener) {
    function deliverUrl(url: string): void {
      // On Android one JS runtime outlives its activity, and subscribes again in the next one.
      clearInitialURL();
      listener(url);
    }

    // Not `getInitialURL`: when Android restores a killed task, that is the task's first URL, and
    // the tapped URL arrives as an event before there is a listener.
    const pendingUrl = getLinkingURL();
    if (pendingUrl) deliverUrl(pendingUrl);
    const subscription = addEventListener("url", ({ url }) => deliverUrl(url));
    return () => subscription.remove();
  },
};
