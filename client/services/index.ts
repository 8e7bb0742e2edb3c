import type { ComponentType } from "react";

import type { AppLifecycle } from "./appLifecycle";
import type { Clock } from "./clock";
import type { DateTimePickerProps } from "./dateTimePicker";
import type { DeviceSettings } from "./deviceSettings";
import type { KeyValueStorage } from "./keyValueStorage";
import type { LinkOpener } from "./linkOpener";
import type { NetworkMonitor } from "./networkMonitor";

/** Every capability that differs between a phone, a browser and a test. An entry point supplies it. */
export interface Services {
  appLifecycle: AppLifecycle;
  clock: Clock;
  deviceSettings: DeviceSettings;
  /** Returns a random UUID. */
  generateId: () => string;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  storage: KeyValueStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
