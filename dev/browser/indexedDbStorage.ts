import { delMany, get, getMany, keys, set, setMany } from "idb-keyval";

import type { KeyValueStorage } from "@/services/keyValueStorage";

/** AsyncStorage's browser build uses `localStorage`, whose 5 MB quota is too small for large journals. */
export const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  multiGet: async (requestedKeys) =>
    (await getMany<string>(requestedKeys)).map(
      (value, index) => [requestedKeys[index], value ?? null] as const,
    ),
  setItem: (key, value) => set(key, value),
  multiSet: (rows) => setMany(rows),
  multiRemove: (removedKeys) => delMany(removedKeys),
};
