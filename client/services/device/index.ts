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
    clock: { getNow: () => new Date() },
    deviceSettings,
    generateId: randomUUID,
    linkOpener: deviceLinkOpener,
    networkMonitor: deviceNetworkMonitor,
    billing: createDeviceBilling(),
    camera: deviceCamera,
    fileStore: deviceFileStore,
    photoStore: devicePhotoStore,
    deviceAuthenticator,
    nativeAppearance: Appearance,
    reminderScheduler: createDeviceReminderScheduler(),
    screenPrivacy: deviceScreenPrivacy,
    pdfRenderer: devicePdfRenderer,
    incomingLinks: deviceIncomingLinks,
    widgetPublisher: createDeviceWidgetPublisher(AsyncStorage),
    storage: AsyncStorage,
    DateTimePicker: DeviceDateTimePicker,
  };
}
