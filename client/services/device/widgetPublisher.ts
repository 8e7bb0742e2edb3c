import { ExtensionStorage } from "@bacons/apple-targets";
import { Platform } from "react-native";
import { requestWidgetUpdate } from "react-native-android-widget";

import { toIsoDate } from "@/domain/dates";
import { buildWidget, WIDGET_NAMES } from "@/widgets/android/buildWidget";
import { readBindings, writeSnapshot } from "@/widgets/android/widgetStorage";

import type { KeyValueStorage } from "../keyValueStorage";
import type { WidgetPublisher } from "../widgetPublisher";

// Both values are repeated in targets/widgets/SnapshotStore.swift.
const APP_GROUP = "group.app.tuckjar";
const SNAPSHOT_KEY = "widgetSnapshot";

const iosPublisher: WidgetPublisher = {
  getPlatform: () => "ios",
  async publishSnapshot(snapshot) {
    new ExtensionStorage(APP_GROUP).set(SNAPSHOT_KEY, JSON.stringify(snapshot));
    ExtensionStorage.reloadWidget();
  },
};

function createAndroidPublisher(storage: KeyValueStorage): WidgetPublisher {
  const redrawWidgets: WidgetPublisher["publishSnapshot"] = async (snapshot) => {
    const data = { snapshot, bindings: await readBindings(storage), today: toIsoDate(new Date()) };
    for (const widgetName of Object.values(WIDGET_NAMES)) {
      await requestWidgetUpdate({ widgetName, renderWidget: (info) => buildWidget(info, data) });
    }
  };

  return {
    getPlatform: () => "android",
    async publishSnapshot(snapshot) {
      // The redraw does not wait for the write, so the lock hides the figures even if that fails.
      await Promise.all([writeSnapshot(storage, snapshot), redrawWidgets(snapshot)]);
    },
  };
}

export function createDeviceWidgetPublisher(storage: KeyValueStorage): WidgetPublisher {
  return Platform.OS === "ios" ? iosPublisher : createAndroidPublisher(storage);
}
