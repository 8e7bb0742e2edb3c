import type { Services } from "@/services";

import type { DevOptions } from "../DevOptions";
import { createFakeAppLifecycle, type FakeAppLifecycle } from "./appLifecycle";
import { createFakeBilling } from "./billing";
import { createFakeCamera } from "./camera";
import { createFakeClock, type FakeClock } from "./clock";
import { createFakeDeviceAuthenticator, type FakeDeviceAuthenticator } from "./deviceAuthenticator";
import { createFakeDeviceSettings } from "./deviceSettings";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { createFakeFileStore, type FakeFileStore } from "./fileStore";
import { createFakeIncomingLinks, type FakeIncomingLinks } from "./incomingLinks";
import { createFakeLinkOpener, type FakeLinkOpener } from "./linkOpener";
import { createFakeNativeAppearance, type FakeNativeAppearance } from "./nativeAppearance";
import { createFakeNetworkMonitor } from "./networkMonitor";
import { createFakePdfRenderer, type FakePdfRenderer } from "./pdfRenderer";
import { createFakePhotoStore } from "./photoStore";
import { createFakeReminderScheduler, type FakeReminderScheduler } from "./reminderScheduler";
import { createFakeScreenPrivacy, type FakeScreenPrivacy } from "./screenPrivacy";
import { addStorageFaults } from "./storage";
import { createFakeWidgetPublisher, type FakeWidgetPublisher } from "./widgetPublisher";

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  linkOpener: FakeLinkOpener;
  fileStore: FakeFileStore;
  deviceAuthenticator: FakeDeviceAuthenticator;
  nativeAppearance: FakeNativeAppearance;
  reminderScheduler: FakeReminderScheduler;
  screenPrivacy: FakeScreenPrivacy;
  pdfRenderer: FakePdfRenderer;
  incomingLinks: FakeIncomingLinks;
  widgetPublisher: FakeWidgetPublisher;
}

/** Returns a fake for every service. They use no platform API, so they also run in Jest. */
export function createFakeServices(
  options: DevOptions,
  { storage, generateId }: Pick<Services, "storage" | "generateId">,
): FakeServices {
  return {
    appLifecycle: createFakeAppLifecycle(options),
    clock: createFakeClock(options),
    deviceSettings: createFakeDeviceSettings(options),
    generateId,
    linkOpener: createFakeLinkOpener(),
    networkMonitor: createFakeNetworkMonitor(options),
    billing: createFakeBilling(options),
    camera: createFakeCamera(options),
    fileStore: createFakeFileStore(options),
    photoStore: createFakePhotoStore(options, generateId),
    deviceAuthenticator: createFakeDeviceAuthenticator(options),
    nativeAppearance: createFakeNativeAppearance(),
    reminderScheduler: createFakeReminderScheduler(options),
    screenPrivacy: createFakeScreenPrivacy(),
    pdfRenderer: createFakePdfRenderer(options),
    incomingLinks: createFakeIncomingLinks(),
    widgetPublisher: createFakeWidgetPublisher(options),
    storage: addStorageFaults(storage, options),
    DateTimePicker: FakeDateTimePicker,
  };
}
