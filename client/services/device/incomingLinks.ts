import { addEventListener, getInitialURL } from "expo-linking";

import type { IncomingLinks } from "../incomingLinks";

export const deviceIncomingLinks: IncomingLinks = {
  subscribe(listener) {
    // Read per subscription: on Android one JS runtime outlives activities with different URLs.
    void getInitialURL().then((url) => url !== null && listener(url));
    const subscription = addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
