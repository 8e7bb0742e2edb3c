import type { KeyValueStorage } from "@/services/keyValueStorage";

import { isLoadFailure, openJournalStore, type JournalStore } from "./journalStore";

const storeByStorage = new WeakMap<KeyValueStorage, Promise<JournalStore>>();

/** A read failure can be transient, so a failed load is repeated once. */
async function openStoreWithRetry(storage: KeyValueStorage): Promise<JournalStore> {
  const store = await openJournalStore(storage);
  return isLoadFailure(store.getLoadStatus()) ? openJournalStore(storage) : store;
}

/**
 * Returns the one store of `storage`. Android can remount the app within a JS runtime, and two
 * stores would remove each other's rows.
 */
export function getJournalStore(storage: KeyValueStorage): Promise<JournalStore> {
  const store = storeByStorage.get(storage) ?? openStoreWithRetry(storage);
  storeByStorage.set(storage, store);
  return store;
}

/** Loads again unless the journal is loaded. The replaced store has never committed. */
export async function retryJournalLoad(storage: KeyValueStorage): Promise<JournalStore> {
  const store = await getJournalStore(storage);
  if (store.getLoadStatus() !== "loaded") storeByStorage.delete(storage);
  return getJournalStore(storage);
}
