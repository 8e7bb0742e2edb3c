import { useMemo } from "react";

import { useToday } from "@/context/TodayContext";
import { getListSummary, type ListSummary } from "@/domain/ledger";
import type { MoneyList } from "@/domain/schemas/list";

import { useListEntries } from "./useListEntries";

export function useListSummary(list: MoneyList): ListSummary {
  const entries = useListEntries(list.id);
  const today = useToday();
  return useMemo(() => getListSummary(list, entries, today), [list, entries, today]);
}
