import type { KeyValueStorage } from "@/services/keyValueStorage";

import type { DevOptions } from "../DevOptions";

/** Wraps `storage` so that the dev panel can make its reads or writes fail. */
export function addStorageFaults(storage: KeyValueStorage, options: DevOptions): KeyValueStorage {
  const getMode = options.defineOption("Storage", ["works", "writes fail", "reads fail"]);

  function failInMode<Args extends unknown[], Result>(
    mode: ReturnType<typeof getMode>,
    method: (...args: Args) => Promise<Result>,
  ): typeof method {
    return (...args) =>
      getMode() === mode
        ? Promise.reject(new Error(`Simulated fault: ${mode}`))
        : method.apply(storage, args);
  }

  return {
    getAllKeys: failInMode("reads fail", storage.getAllKeys),
    getItem: failInMode("reads fail", storage.getItem),
    multiGet: failInMode("reads fail", storage.multiGet),
    setItem: failInMode("writes fail", storage.setItem),
    multiSet: failInMode("writes fail", storage.multiSet),
    multiRemove: failInMode("writes fail", storage.multiRemove),
  };
}
