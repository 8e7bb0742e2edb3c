import { isInRange, type IsoDate } from "./dates";
import { filterEntriesByRange } from "./entries";
import { getCarryOverChain, getListSummary, type ListSummary } from "./ledger";
import type { Entry } from "./schemas/entry";
import type { MoneyList } from "./schemas/list";

export interface ResetPreview {
  before: ListSummary;
  after: ListSummary;
  /** The change in the number of allowances that the current balance includes. */
  allowanceCountDifference: number;
  /** Entries that are in the current period only before the change. */
  outgoingEntries: Entry[];
  /** Entries that are in the current period only after the change. */
  incomingEntries: Entry[];
}

export function getResetPreview(
  savedList: MoneyList,
  editedList: MoneyList,
  entries: readonly Entry[],
  today: IsoDate,
): ResetPreview {
  const before = getListSummary(savedList, entries, today);
  const after = getListSummary(editedList, entries, today);
  return {
    before,
    after,
    allowanceCountDifference:
      getCarryOverChain(editedList, today).allowanceCount -
      getCarryOverChain(savedList, today).allowanceCount,
    outgoingEntries: filterEntriesByRange(entries, before).filter(
      (entry) => !isInRange(entry.date, after),
    ),
    incomingEntries: filterEntriesByRange(entries, after).filter(
      (entry) => !isInRange(entry.date, before),
    ),
  };
}
