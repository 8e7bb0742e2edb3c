import type { Storage } from "redux-persist";

import type { KeyValueStorage } from "@/services/keyValueStorage";

import type { RootState } from "../rootReducer";
import { getSchemaVersion, migrateData, NewerVersionError, type Migration } from "./migrations";
import { mergeShards, parseState, splitIntoShards, type Shards } from "./shards";
import { ShardStorage } from "./ShardStorage";

export type LoadStatus = "loaded" | "empty" | "unreadable" | "newerVersion";

/**
 * The redux-persist storage engine. redux-persist writes its initial state after a failed read and
 * hides write errors, so `setItem` only stages the state, and `commitStagedState` writes it.
 */
export class StorageEngine implements Storage {
  loadStatus: LoadStatus = "unreadable";
  private readonly shardStorage: ShardStorage;
  private stagedShards: Shards | null = null;

  constructor(
    storage: KeyValueStorage,
    private readonly migrations: readonly Migration[],
  ) {
    this.shardStorage = new ShardStorage(storage, getSchemaVersion(migrations));
  }

  async getItem(): Promise<RootState | undefined> {
    try {
      const stored = await this.shardStorage.load();
      const state = stored
        ? parseState(migrateData(mergeShards(stored.shards), stored.version, this.migrations))
        : undefined;
      this.loadStatus = state ? "loaded" : "empty";
      return state;
    } catch (error) {
      this.loadStatus = error instanceof NewerVersionError ? "newerVersion" : "unreadable";
      return undefined;
    }
  }

  /** redux-persist reuses the `state` object, so its shards are extracted synchronously. */
  async setItem(_key: string, state: RootState): Promise<void> {
    this.stagedShards = splitIntoShards(state);
  }

  removeItem(): Promise<void> {
    return Promise.reject(new Error("purge is not atomic. Dispatch journalReplaced instead."));
  }

  async commitStagedState(): Promise<void> {
    if (!this.stagedShards) throw new Error("commitStagedState requires a preceding setItem");
    await this.shardStorage.commit(this.stagedShards);
    this.loadStatus = "loaded";
  }
}
