import { createSelector } from "@reduxjs/toolkit";

import { getPaidDueDates, isBillPayment, type PaidDueDates } from "@/domain/bills";
import type { Bill } from "@/domain/schemas/bill";
import type { RootState } from "@/store/rootReducer";

import { useAppSelector } from "./useAppStore";

/** Covers every list, because a bill can have no list or move to another one. */
const selectPaidDueDates = createSelector([(state: RootState) => state.entries], (entriesByList) =>
  getPaidDueDates(
    Object.values(entriesByList)
      .flatMap((entriesByMonth) => Object.values(entriesByMonth))
      .flatMap((monthEntries) => monthEntries.filter(isBillPayment)),
  ),
);

export function useBills(): { bills: readonly Bill[]; paidDueDates: PaidDueDates } {
  return {
    bills: useAppSelector((state) => state.bills),
    paidDueDates: useAppSelector(selectPaidDueDates),
  };
}
