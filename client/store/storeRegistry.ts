import type { KeyValueStorage } from "@/services/keyValueStorage";

import { isLoadFailure, openJournalStore, type JournalStore } from "./journalStore";

const storeByStorage = new WeakMap<KeyValueStorage, Promise<JournalStore>>();

/**
 * Returns the one store of `storage`. Android can remount the app within a JS runtime, and two
 * stores would remove each other's rows.
 */
export function getJournalStore(storage: KeyValueStorage): Promise<JournalStore> {
  const store = storeByStorage.get(storage) ?? openJournalStore(storage);
  storeByStorage.set(storage, store);
  return store;
}

/** Loads again if the previous load failed. The replaced store has never written. */
export async function retryJournalLoad(storage: KeyValueStorage): Promise<JournalStore> {
  const store = await getJournalStore(storage);
  if (isLoadFailure(store.getLoadStatus())) storeByStorage.delete(storage);
  return getJournalStore(storage);
}
