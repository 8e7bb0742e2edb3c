import type { IncomingLinks } from "@/services/incomingLinks";

export interface FakeIncomingLinks extends IncomingLinks {
  /** While the app is not running, `url` becomes its next launch URL. */
  openUrl(url: string): void;
}

export function createFakeIncomingLinks(): FakeIncomingLinks {
  const listeners = new Set<(url: string) => void>();
  let launchUrl: string | null = null;

  function openUrl(url: string): void {
    launchUrl = listeners.size === 0 ? url : null;
    listeners.forEach((listener) => listener(url));
  }

  return {
    openUrl,
    subscribe(listener) {
      listeners.add(listener);
      if (launchUrl !== null) openUrl(launchUrl);
      return () => listeners.delete(listener);
    },
  };
}
