import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import { getMonth, type IsoMonth } from "@/domain/dates";
import { compareEntries } from "@/domain/entries";
import type { Entry } from "@/domain/schemas/entry";

import { listDeleted } from "../actions";
import { billDeleted } from "./bills";

/** Each month's entries are in `compareEntries` order. A month without entries has no key. */
export type EntriesByMonth = Record<IsoMonth, Entry[]>;
type EntriesByList = Record<string, EntriesByMonth>;

/**
 * Immer does not traverse a frozen object. The shallow freeze keeps it from freezing every entry on
 * the first save, and from freezing the month arrays, which would make them slow to concatenate.
 */
function setMonths(state: EntriesByList, listId: string, entriesByMonth: EntriesByMonth): void {
  state[listId] = Object.freeze(entriesByMonth);
}

export function groupEntries(entries: readonly Entry[]): EntriesByList {
  const entriesByList: EntriesByList = {};
  for (const entry of entries) {
    const entriesByMonth = (entriesByList[entry.listId] ??= {});
    (entriesByMonth[getMonth(entry.date)] ??= []).push(entry);
  }
  for (const [listId, entriesByMonth] of Object.entries(entriesByList)) {
    Object.values(entriesByMonth).forEach((monthEntries) => monthEntries.sort(compareEntries));
    setMonths(entriesByList, listId, entriesByMonth);
  }
  return entriesByList;
}

/** Returns the list's entries without Immer drafts, which would cost one proxy per visited entry. */
function getOriginalMonths(state: EntriesByList, listId: string): EntriesByMonth {
  return original(state)?.[listId] ?? {};
}

function omitEntry(entriesByMonth: EntriesByMonth, entryId: string): EntriesByMonth {
  const month = Object.keys(entriesByMonth).find((key) =>
    entriesByMonth[key].some(({ id }) => id === entryId),
  );
  if (!month) return entriesByMonth;

  const { [month]: monthEntries, ...otherMonths } = entriesByMonth;
  const otherEntries = monthEntries.filter(({ id }) => id !== entryId);
  return otherEntries.length > 0 ? { ...otherMonths, [month]: otherEntries } : otherMonths;
}

function unlinkBill(entriesByMonth: EntriesByMonth, billId: string): EntriesByMonth {
  const unlinkedMonths = { ...entriesByMonth };
  for (const [month, monthEntries] of Object.entries(entriesByMonth)) {
    if (!monthEntries.some((entry) => entry.billId === billId)) continue;
    unlinkedMonths[month] = monthEntries.map((entry) =>
      entry.billId === billId ? { ...entry, billId: null } : entry,
    );
  }
  return unlinkedMonths;
}

const initialState: EntriesByList = {};

export const entriesSlice = createSlice({
  name: "entries",
  initialState,
  reducers: {
    /** Inserts or replaces by id, so saving the same entry twice stores it once. */
    entrySaved: (state, { payload: entry }: PayloadAction<Entry>) => {
      const entriesByMonth = omitEntry(getOriginalMonths(state, entry.listId), entry.id);
      const month = getMonth(entry.date);
      const monthEntries = [...(entriesByMonth[month] ?? []), entry].sort(compareEntries);
      setMonths(state, entry.listId, { ...entriesByMonth, [month]: monthEntries });
    },
    entryDeleted: (
      state,
      { payload: { id, listId } }: PayloadAction<Pick<Entry, "id" | "listId">>,
    ) => {
      setMonths(state, listId, omitEntry(getOriginalMonths(state, listId), id));
    },
  },
  extraReducers: (builder) => {
    builder.addCase(listDeleted, (state, { payload: listId }) => {
      delete state[listId];
    });
    // A payment keeps its `billDueDate`, which still marks it as a bill payment.
    builder.addCase(billDeleted, (state, { payload: billId }) => {
      for (const listId of Object.keys(state)) {
        setMonths(state, listId, unlinkBill(getOriginalMonths(state, listId), billId));
      }
    });
  },
});

export const { entrySaved, entryDeleted } = entriesSlice.actions;
