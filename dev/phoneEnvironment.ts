import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Appearance } from "react-native";

import { deviceCamera } from "@/services/device/camera";
import { deviceAuthenticator } from "@/services/device/deviceAuthenticator";
import { DeviceDateTimePicker } from "@/services/device/DeviceDateTimePicker";
import { deviceSettings } from "@/services/device/deviceSettings";
import { deviceFileStore } from "@/services/device/fileStore";
import { deviceLinkOpener } from "@/services/device/linkOpener";
import { deviceNetworkMonitor } from "@/services/device/networkMonitor";
import { devicePdfRenderer } from "@/services/device/pdfRenderer";
import { devicePhotoStore } from "@/services/device/photoStore";
import { deviceScreenPrivacy } from "@/services/device/screenPrivacy";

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
      camera: deviceCamera,
      DateTimePicker: DeviceDateTimePicker,
      deviceAuthenticator,
      deviceSettings: createFakeDeviceSettings(options, deviceSettings),
      fileStore: deviceFileStore,
      linkOpener: deviceLinkOpener,
      nativeAppearance: Appearance,
      networkMonitor: deviceNetworkMonitor,
      pdfRenderer: devicePdfRenderer,
      photoStore: devicePhotoStore,
      screenPrivacy: deviceScreenPrivacy,
    },
  };
}
