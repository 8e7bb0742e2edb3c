import type { Journal } from "@/domain/schemas/journal";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/schemas/settings";
import { journalReplaced } from "@/store/actions";
import { commitActions, openJournalStore } from "@/store/journalStore";
import type { Migration } from "@/store/persistence/migrations";
import { buildState } from "@/store/rootReducer";
import { selectJournal } from "@/store/selectors";
import { settingsChanged } from "@/store/slices/settings";

import { buildJournal } from "./builders";
import { MockStorage, type StoragePlatform } from "./MockStorage";

export function buildRootState(journal: Partial<Journal>, settings: Partial<Settings> = {}) {
  return buildState(buildJournal(journal), { ...DEFAULT_SETTINGS, ...settings });
}

/** Returns storage that holds a committed journal. */
export async function createSeededStorage(
  journal: Partial<Journal>,
  { settings = {}, platform }: { settings?: Partial<Settings>; platform?: StoragePlatform } = {},
) {
  const storage = new MockStorage(platform);
  const store = await openJournalStore(storage);
  await store.dispatch(
    commitActions([journalReplaced(buildJournal(journal)), settingsChanged(settings)]),
  );
  return storage.clone();
}

/** Returns the journal that a restarted app would load from `storage`. */
export async function readStoredJournal(storage: MockStorage, migrations?: Migration[]) {
  const store = await openJournalStore(storage.clone(), migrations);
  if (store.getLoadStatus() !== "loaded") throw new Error(`loadStatus is ${store.getLoadStatus()}`);
  return selectJournal(store.getState());
}
