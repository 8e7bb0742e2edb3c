import type { KeyValueStorage } from "@/services/keyValueStorage";
import type { WidgetPublisher } from "@/services/widgetPublisher";
import { writeSnapshot } from "@/widgets/android/widgetStorage";

import type { DevOptions } from "../DevOptions";

export interface FakeWidgetPublisher extends WidgetPublisher {
  /** Holds the snapshot and the bindings in Android's format. */
  storage: KeyValueStorage;
  /** Calls `listener` after each publication. Returns the function that removes it. */
  subscribe(listener: () => void): () => void;
}

function createMemoryStorage(): KeyValueStorage {
  const valueByKey = new Map<string, string>();
  return {
    getAllKeys: async () => [...valueByKey.keys()],
    getItem: async (key) => valueByKey.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, valueByKey.get(key) ?? null]),
    setItem: async (key, value) => void valueByKey.set(key, value),
    multiSet: async (rows) => rows.forEach(([key, value]) => valueByKey.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => valueByKey.delete(key)),
  };
}

export function createFakeWidgetPublisher(options: DevOptions): FakeWidgetPublisher {
  const getOutcome = options.defineOption("Widget updates", ["work", "fail"]);
  const storage = createMemoryStorage();
  const listeners = new Set<() => void>();

  return {
    storage,
    getPlatform: options.defineOption("Widget help", ["android", "ios"]),
    async publishSnapshot(snapshot) {
      if (getOutcome() === "fail") throw new Error("Simulated fault: publishSnapshot failed");
      await writeSnapshot(storage, snapshot);
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
