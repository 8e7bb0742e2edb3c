import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { DeviceDateTimePicker } from "@/services/device/DeviceDateTimePicker";
import { deviceSettings } from "@/services/device/deviceSettings";
import { deviceLinkOpener } from "@/services/device/linkOpener";
import { deviceNetworkMonitor } from "@/services/device/networkMonitor";

import type { DevEnvironment } from "./DevController";
import { DevOptions } from "./DevOptions";
import { createFakeServices } from "./fakes";
import { createFakeDeviceSettings } from "./fakes/deviceSettings";

/** Uses the device adapters for everything that Expo Go provides, and the fakes for the rest. */
export function createPhoneEnvironment(): DevEnvironment {
  const options = new DevOptions();
  const fakes = createFakeServices(options, { storage: AsyncStorage, generateId: randomUUID });

  return {
    options,
    fakes,
    services: {
      ...fakes,
      deviceSettings: createFakeDeviceSettings(options, deviceSettings),
      linkOpener: deviceLinkOpener,
      networkMonitor: deviceNetworkMonitor,
      DateTimePicker: DeviceDateTimePicker,
    },
  };
}
