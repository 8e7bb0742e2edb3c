import { getNetworkStateAsync } from "expo-network";

import { deviceNetworkMonitor } from "./networkMonitor";

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{}, true],
])("for the network state %j, isOnline is %s", async (networkState, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(networkState);

  expect(await deviceNetworkMonitor.isOnline()).toBe(expected);
});
