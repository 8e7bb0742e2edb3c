import { combineSlices, createAction, type UnknownAction } from "@reduxjs/toolkit";

import { getReferencedJarIds } from "@/domain/entries";
import type { Entry } from "@/domain/schemas/entry";
import type { Journal } from "@/domain/schemas/journal";
import type { Settings } from "@/domain/schemas/settings";

import { journalReplaced } from "./actions";
import { billsSlice } from "./slices/bills";
import { contributionSaved, contributionsSlice } from "./slices/contributions";
import { entriesSlice, entrySaved, groupEntries } from "./slices/entries";
import { goalsSlice } from "./slices/goals";
import { jarsSlice } from "./slices/jars";
import { listsSlice } from "./slices/lists";
import { progressSlice } from "./slices/progress";
import { settingsSlice } from "./slices/settings";

const slicesReducer = combineSlices(
  listsSlice,
  entriesSlice,
  jarsSlice,
  goalsSlice,
  contributionsSlice,
  billsSlice,
  progressSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof slicesReducer>;

export const stateRolledBack = createAction<RootState>("journal/stateRolledBack");

export function buildState(
  collections: Omit<Journal, "preferences">,
  settings: Settings,
): RootState {
  const { lists, entries, jars, goals, contributions, bills, progress } = collections;
  return {
    lists,
    entries: groupEntries(entries),
    jars,
    goals,
    contributions,
    bills,
    progress,
    settings,
  };
}

function assertParentExists(parents: readonly { id: string }[], parentId: string): void {
  if (!parents.some(({ id }) => id === parentId))
    throw new Error(`parentId ${parentId} does not exist`);
}

function assertEntryReferences({ lists, jars }: RootState, entry: Entry): void {
  assertParentExists(lists, entry.listId);
  getReferencedJarIds(entry).forEach((jarId) => assertParentExists(jars, jarId));
}

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (stateRolledBack.match(action)) return action.payload;

  const nextState = slicesReducer(state, action);
  if (journalReplaced.match(action)) {
    return buildState(action.payload, { ...nextState.settings, ...action.payload.preferences });
  }
  // An undo or an open form can outlive the record's parent.
  if (entrySaved.match(action)) assertEntryReferences(nextState, action.payload);
  if (contributionSaved.match(action)) assertParentExists(nextState.goals, action.payload.goalId);
  return nextState;
}
