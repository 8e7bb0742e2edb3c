import { randomUUID } from "expo-crypto";

import { deviceLinkOpener } from "@/services/device/linkOpener";

import type { DevEnvironment } from "../DevController";
import { DevOptions } from "../DevOptions";
import { createFakeServices } from "../fakes";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { createBrowserFileStore, createBrowserPhotoStore } from "./browserFiles";
import { createBrowserPdfRenderer } from "./browserPdfRenderer";
import { indexedDbStorage } from "./indexedDbStorage";

const OPTIONS_KEY = "tuckjar-dev-options";

export function createBrowserEnvironment(): DevEnvironment {
  const options = new DevOptions(JSON.parse(sessionStorage.getItem(OPTIONS_KEY) ?? "{}"));
  options.subscribe(() => sessionStorage.setItem(OPTIONS_KEY, JSON.stringify(options.values)));
  const fakes = createFakeServices(options, { storage: indexedDbStorage, generateId: randomUUID });

  return {
    options,
    fakes,
    services: {
      ...fakes,
      DateTimePicker: BrowserDateTimePicker,
      fileStore: createBrowserFileStore(options),
      linkOpener: { ...deviceLinkOpener, openSystemSettings: fakes.linkOpener.openSystemSettings },
      pdfRenderer: createBrowserPdfRenderer(fakes.pdfRenderer),
      photoStore: createBrowserPhotoStore(options),
    },
  };
}
