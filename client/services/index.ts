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
  billing: Billing;
  camera: Camera;
  clock: Clock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceAuthenticator: DeviceAuthenticator;
  deviceSettings: DeviceSettings;
  fileStore: FileStore;
  /** Returns a random UUID. */
  generateId: () => string;
  incomingLinks: IncomingLinks;
  linkOpener: LinkOpener;
  nativeAppearance: NativeAppearance;
  networkMonitor: NetworkMonitor;
  pdfRenderer: PdfRenderer;
  photoStore: PhotoStore;
  reminderScheduler: ReminderScheduler;
  screenPrivacy: ScreenPrivacy;
  storage: KeyValueStorage;
  widgetPublisher: WidgetPublisher;
}
