import type { Services } from "@/services";

import type { DevOptions } from "../DevOptions";
import { createFakeAppLifecycle, type FakeAppLifecycle } from "./appLifecycle";
import { createFakeClock, type FakeClock } from "./clock";
import { createFakeDeviceSettings } from "./deviceSettings";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { createFakeLinkOpener, type FakeLinkOpener } from "./linkOpener";
import { createFakeNetworkMonitor } from "./networkMonitor";
import { addStorageFaults } from "./storage";

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  linkOpener: FakeLinkOpener;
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
    storage: addStorageFaults(storage, options),
    DateTimePicker: FakeDateTimePicker,
  };
}
