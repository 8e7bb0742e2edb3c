import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { getMonth, type IsoDate } from "@/domain/dates";
import { getSignedAmount } from "@/domain/entries";
import { getBalanceDate, getCarryOverChain, getListSummary } from "@/domain/ledger";
import { getPeriodRange } from "@/domain/periods";
import type { Entry } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";

import type { RootState } from "./rootReducer";
import type { EntriesByMonth } from "./slices/entries";

/** Returns one entry in the same month that changes a balance as much as all of `monthEntries`. */
const getNetEntry = weakMapMemoize((monthEntries: readonly Entry[]): Entry => {
  const netMinor = monthEntries.reduce((total, entry) => total + getSignedAmount(entry), 0);
  const type = netMinor < 0 ? "purchase" : "topup";
  return { ...monthEntries[0], type, amountMinor: Math.abs(netMinor) };
});

/**
 * Selects the result of `getListSummary` without revisiting unchanged months. A month before the
 * period counts entirely or not at all, unless the carry-over chain starts in it.
 */
export const selectListSummary = createSelector(
  [
    (state: RootState, list: MoneyList): EntriesByMonth | undefined => state.entries[list.id],
    (_state: RootState, list: MoneyList) => list,
    (_state: RootState, _list: MoneyList, today: IsoDate) => today,
  ],
  (entriesByMonth = {}, list, today) => {
    const balanceDate = getBalanceDate(list, today);
    const chainMonth = getMonth(getCarryOverChain(list, balanceDate).startDate);
    const periodMonth = getMonth(getPeriodRange(list, balanceDate).startDate);
    const entries = Object.keys(entriesByMonth).flatMap((month) =>
      month < periodMonth && month !== chainMonth
        ? getNetEntry(entriesByMonth[month])
        : entriesByMonth[month],
    );
    return getListSummary(list, entries, today);
  },
);
