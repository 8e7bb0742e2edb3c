import { useMemo } from "react";

import { useToday } from "@/context/TodayContext";
import { listOutstandingOccurrences, type BillOccurrence } from "@/domain/bills";
import type { ListSummary } from "@/domain/ledger";
import { useBills } from "@/hooks/useBills";
import { usePlus } from "@/hooks/usePlus";

/** Returns the list's unpaid bills up to its next reset. Empty without Plus. */
export function useDueBills({ listId, endDate }: ListSummary): BillOccurrence[] {
  const today = useToday();
  const { isActive } = usePlus();
  const { bills, paidDueDates } = useBills();

  return useMemo(() => {
    const listBills = isActive ? bills.filter((bill) => bill.listId === listId) : [];
    return listOutstandingOccurrences(listBills, paidDueDates, today, endDate);
  }, [isActive, bills, paidDueDates, listId, today, endDate]);
}
