import type { NetworkMonitor } from "@/services/networkMonitor";

import type { DevOptions } from "../DevOptions";

export function createFakeNetworkMonitor(options: DevOptions): NetworkMonitor {
  const getNetwork = options.defineOption("Network", ["online", "offline"]);
  return { isOnline: async () => getNetwork() === "online" };
}
