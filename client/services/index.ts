import type { ComponentType } from "react";

import type { AppLifecycle } from "./appLifecycle";
import type { Billing } from "./billing";
import type { Camera } from "./camera";
import type { Clock } from "./clock";
import type { DateTimePickerProps } from "./dateTimePicker";
import type { DeviceAuthenticator } from "./deviceAuthenticator";
import type { DeviceSettings } from "./deviceSettings";
import type { FileStore } from "./fileStore";
import type { IncomingLinks } from "./incomingLinks";
import type { KeyValueStorage } from "./keyValueStorage";
import type { LinkOpener } from "./linkOpener";
import type { NativeAppearance } from "./nativeAppearance";
import type { NetworkMonitor } from "./networkMonitor";
import type { PdfRenderer } from "./pdfRenderer";
import type { PhotoStore } from "./photoStore";
import type { ReminderScheduler } from "./reminderScheduler";
import type { ScreenPrivacy } from "./screenPrivacy";
import type { WidgetPublisher } from "./widgetPublisher";

/** Every capability that differs between a phone, a browser and a test. An entry point supplies it. */
export interface Services {
  appLifecycle: AppLifecycle;
  clock: Clock;
  deviceSettings: DeviceSettings;
  /** Returns a random UUID. */
  generateId: () => string;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  billing: Billing;
  camera: Camera;
  fileStore: FileStore;
  photoStore: PhotoStore;
  deviceAuthenticator: DeviceAuthenticator;
  nativeAppearance: NativeAppearance;
  reminderScheduler: ReminderScheduler;
  screenPrivacy: ScreenPrivacy;
  pdfRenderer: PdfRenderer;
  incomingLinks: IncomingLinks;
  widgetPublisher: WidgetPublisher;
  storage: KeyValueStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
