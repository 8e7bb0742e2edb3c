import { createSelector } from "@reduxjs/toolkit";

import { sortJars } from "@/domain/jars";
import type { Entry } from "@/domain/schemas/entry";
import type { Journal } from "@/domain/schemas/journal";
import type { MoneyList } from "@/domain/schemas/list";
import { preferencesSchema } from "@/domain/schemas/settings";

import type { RootState } from "./rootReducer";
import type { EntriesByMonth } from "./slices/entries";

export function selectList(state: RootState, listId: string | undefined): MoneyList | undefined {
  return state.lists.find(({ id }) => id === listId);
}

/** Selects the lists that are not archived: the pinned list first, then in creation order. */
export const selectActiveLists = createSelector(
  [(state: RootState) => state.lists, (state: RootState) => state.settings.pinnedListId],
  (lists, pinnedListId) => {
    const activeLists = lists.filter((list) => !list.archived);
    return [
      ...activeLists.filter(({ id }) => id === pinnedListId),
      ...activeLists.filter(({ id }) => id !== pinnedListId),
    ];
  },
);

export const selectArchivedLists = createSelector([(state: RootState) => state.lists], (lists) =>
  lists.filter((list) => list.archived),
);

/** Selects one list's entries, oldest first. */
export const selectListEntries = createSelector(
  [(state: RootState, listId: string): EntriesByMonth | undefined => state.entries[listId]],
  (entriesByMonth = {}): readonly Entry[] =>
    // `concat` copies arrays in bulk, whereas `flatMap` visits each element.
    new Array<Entry>().concat(
      ...Object.keys(entriesByMonth)
        .sort()
        .map((month) => entriesByMonth[month]),
    ),
);

/** Selects one list's jars in display order, including those outside its current plan. */
export const selectListJars = createSelector(
  [(state: RootState) => state.jars, (_state: RootState, listId: string) => listId],
  (jars, listId) => sortJars(jars.filter((jar) => jar.listId === listId)),
);

/** Not memoized: call it from a thunk, not from `useSelector`. */
export function selectJournal(state: RootState): Journal {
  const { lists, jars, goals, contributions, bills, progress, settings } = state;
  const entries = lists.flatMap((list) => selectListEntries(state, list.id));
  return {
    lists,
    entries,
    jars,
    goals,
    contributions,
    bills,
    progress,
    preferences: preferencesSchema.parse(settings),
  };
}
