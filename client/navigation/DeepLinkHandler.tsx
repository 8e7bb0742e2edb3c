import { useEffect, useEffectEvent, useRef } from "react";

import { useServices } from "@/context/ServicesContext";
import { toIsoDate } from "@/domain/dates";
import { ADD_ENTRY_URL, parseDeepLink, type DeepLink } from "@/domain/deepLinks";
import { useAppStore } from "@/hooks/useAppStore";
import { useIsLocked } from "@/hooks/useIsLocked";

import { openDeepLink } from "./openDeepLink";
import { navigationRef } from "./routes";

/** Opens links and reminder taps. It holds the latest until the app is unlocked and can navigate. */
export function DeepLinkHandler(): null {
  const { clock, incomingLinks, reminderScheduler } = useServices();
  const store = useAppStore();
  const isLocked = useIsLocked();
  const pendingLink = useRef<DeepLink | null>(null);

  const openPendingLink = useEffectEvent(() => {
    const link = pendingLink.current;
    if (!link || isLocked || !navigationRef.isReady()) return;
    pendingLink.current = null;
    openDeepLink(link, store.getState(), toIsoDate(clock.getNow()));
  });

  const receiveUrl = useEffectEvent((url: string) => {
    pendingLink.current = parseDeepLink(url) ?? pendingLink.current;
    openPendingLink();
  });

  useEffect(() => incomingLinks.subscribe((url) => receiveUrl(url)), [incomingLinks]);
  useEffect(
    () => reminderScheduler.subscribeToTaps(() => receiveUrl(ADD_ENTRY_URL)),
    [reminderScheduler],
  );
  useEffect(() => navigationRef.addListener("ready", () => openPendingLink()), []);
  useEffect(() => openPendingLink(), [isLocked]);

  return null;
}
