import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Services } from "..";
import { deviceAppLifecycle } from "./appLifecycle";
import { DeviceDateTimePicker } from "./DeviceDateTimePicker";
import { deviceSettings } from "./deviceSettings";
import { deviceLinkOpener } from "./linkOpener";
import { deviceNetworkMonitor } from "./networkMonitor";

export function createDeviceServices(): Services {
  return {
    appLifecycle: deviceAppLifecycle,
    clock: { getNow: () => new Date() },
    deviceSettings,
    generateId: randomUUID,
    linkOpener: deviceLinkOpener,
    networkMonitor: deviceNetworkMonitor,
    storage: AsyncStorage,
    DateTimePicker: DeviceDateTimePicker,
  };
}
