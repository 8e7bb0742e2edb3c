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
  deviceAuthenticator: FakeDeviceAuthenticator;
  fileStore: FakeFileStore;
  incomingLinks: FakeIncomingLinks;
  linkOpener: FakeLinkOpener;
  nativeAppearance: FakeNativeAppearance;
  pdfRenderer: FakePdfRenderer;
  reminderScheduler: FakeReminderScheduler;
  screenPrivacy: FakeScreenPrivacy;
  widgetPublisher: FakeWidgetPublisher;
}

/** Returns a fake for every service. They use no platform API, so they also run in Jest. */
export function createFakeServices(
  options: DevOptions,
  { storage, generateId }: Pick<Services, "storage" | "generateId">,
): FakeServices {
  return {
    appLifecycle: createFakeAppLifecycle(options),
    billing: createFakeBilling(options),
    camera: createFakeCamera(options),
    clock: createFakeClock(options),
    DateTimePicker: FakeDateTimePicker,
    deviceAuthenticator: createFakeDeviceAuthenticator(options),
    deviceSettings: createFakeDeviceSettings(options),
    fileStore: createFakeFileStore(options),
    generateId,
    incomingLinks: createFakeIncomingLinks(),
    linkOpener: createFakeLinkOpener(),
    nativeAppearance: createFakeNativeAppearance(),
    networkMonitor: createFakeNetworkMonitor(options),
    pdfRenderer: createFakePdfRenderer(options),
    photoStore: createFakePhotoStore(options, generateId),
    reminderScheduler: createFakeReminderScheduler(options),
    screenPrivacy: createFakeScreenPrivacy(),
    storage: addStorageFaults(storage, options),
    widgetPublisher: createFakeWidgetPublisher(options),
  };
}
