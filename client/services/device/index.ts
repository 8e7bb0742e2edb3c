import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Appearance } from "react-native";

import type { Services } from "..";
import { deviceAppLifecycle } from "./appLifecycle";
import { createDeviceBilling } from "./billing";
import { deviceCamera } from "./camera";
import { deviceAuthenticator } from "./deviceAuthenticator";
import { DeviceDateTimePicker } from "./DeviceDateTimePicker";
import { deviceSettings } from "./deviceSettings";
import { deviceFileStore } from "./fileStore";
import { deviceIncomingLinks } from "./incomingLinks";
import { deviceLinkOpener } from "./linkOpener";
import { deviceNetworkMonitor } from "./networkMonitor";
import { devicePdfRenderer } from "./pdfRenderer";
import { devicePhotoStore } from "./photoStore";
import { createDeviceReminderScheduler } from "./reminderScheduler";
import { deviceScreenPrivacy } from "./screenPrivacy";
import { createDeviceWidgetPublisher } from "./widgetPublisher";

export function createDeviceServices(): Services {
  return {
    appLifecycle: deviceAppLifecycle,
    billing: createDeviceBilling(),
    camera: deviceCamera,
    clock: { getNow: () => new Date() },
    DateTimePicker: DeviceDateTimePicker,
    deviceAuthenticator,
    deviceSettings,
    fileStore: deviceFileStore,
    generateId: randomUUID,
    incomingLinks: deviceIncomingLinks,
    linkOpener: deviceLinkOpener,
    nativeAppearance: Appearance,
    networkMonitor: deviceNetworkMonitor,
    pdfRenderer: devicePdfRenderer,
    photoStore: devicePhotoStore,
    reminderScheduler: createDeviceReminderScheduler(),
    screenPrivacy: deviceScreenPrivacy,
    storage: AsyncStorage,
    widgetPublisher: createDeviceWidgetPublisher(AsyncStorage),
  };
}
