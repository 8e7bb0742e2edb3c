import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { persistReducer, persistStore, type Persistor } from "redux-persist";

import type { KeyValueStorage } from "@/services/keyValueStorage";

import { MIGRATIONS, type Migration } from "./persistence/migrations";
import { StorageEngine, type LoadStatus } from "./persistence/StorageEngine";
import { rootReducer, stateRolledBack, type RootState } from "./rootReducer";
import { createTaskQueue } from "./taskQueue";

export interface CommitOptions {
  /** Permits writing over a journal that failed to load. Only recovery sets it, after confirmation. */
  overwriteUnreadable?: boolean;
}

interface ThunkDependencies {
  commit(actions: readonly UnknownAction[], options: CommitOptions): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<T> = ThunkAction<T, RootState, ThunkDependencies, UnknownAction>;

export interface JournalStore extends Store {
  getState(): RootState;
  dispatch: AppDispatch;
  /** Becomes "loaded" after the first successful commit. */
  getLoadStatus(): LoadStatus;
  /** Returns the state on disk, which excludes a transaction that is still being written. */
  getCommittedState(): RootState;
  /** Calls `listener` after each successful commit. Returns the function that removes it. */
  subscribeToCommits(listener: () => void): () => void;
}

/**
 * The only way to change stored data. Applies `actions` as one transaction and resolves once they
 * are on disk. On failure it rolls the state back and rejects.
 */
export function commitActions(
  actions: readonly UnknownAction[],
  options: CommitOptions = {},
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { commit }) => commit(actions, options);
}

export function isLoadFailure(status: LoadStatus): boolean {
  return status === "unreadable" || status === "newerVersion";
}

/** Creates a store and loads it from `storage`. A failed load is reported by `getLoadStatus`. */
export async function openJournalStore(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<JournalStore> {
  const engine = new StorageEngine(storage, migrations);
  const persistConfig = {
    key: "root",
    storage: engine,
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
  const enqueueTask = createTaskQueue();
  const dependencies: ThunkDependencies = {
    commit: (actions, options) => enqueueTask(() => runTransaction(actions, options)),
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // The two development checks traverse the whole journal on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const pendingPersistor = persistStore(store, null, () => resolve(pendingPersistor));
  });
  await persistor.flush();

  const commitListeners = new Set<() => void>();
  let committedState = store.getState();

  async function writeState(): Promise<void> {
    await persistor.flush();
    await engine.commitStagedState();
  }

  async function runTransaction(
    actions: readonly UnknownAction[],
    options: CommitOptions,
  ): Promise<void> {
    const hasLoadFailed = isLoadFailure(engine.loadStatus);
    if (hasLoadFailed && !options.overwriteUnreadable) {
      throw new Error(`Writes are disabled while loadStatus is ${engine.loadStatus}`);
    }

    try {
      actions.forEach((action) => store.dispatch(action));
      await writeState();
    } catch (error) {
      store.dispatch(stateRolledBack(committedState));
      // A rejected write may have been applied. If the rollback cannot be written either, storage
      // holds one of the two states, whole. After a failed load there is no state to write back.
      if (engine.loadStatus === "loaded") await writeState().catch(() => undefined);
      throw error;
    }
    committedState = store.getState();
    commitListeners.forEach((listener) => listener());
  }

  return {
    ...store,
    getLoadStatus: () => engine.loadStatus,
    getCommittedState: () => committedState,
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
