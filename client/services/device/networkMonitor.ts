import { getNetworkStateAsync } from "expo-network";

import type { NetworkMonitor } from "../networkMonitor";

export const deviceNetworkMonitor: NetworkMonitor = {
  async isOnline() {
    // Either field is undefined when the platform cannot tell, which must not block the user.
    const { isConnected, isInternetReachable } = await getNetworkStateAsync();
    return isConnected !== false && isInternetReachable !== false;
  },
};
