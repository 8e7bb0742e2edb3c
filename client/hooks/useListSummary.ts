import { useToday } from "@/context/TodayContext";
import type { ListSummary } from "@/domain/ledger";
import type { MoneyList } from "@/domain/schemas/list";
import { selectListSummary } from "@/store/listSummarySelector";

import { useFocusedSelector } from "./useFocusedSelector";

export function useListSummary(list: MoneyList): ListSummary {
  const today = useToday();
  return useFocusedSelector((state) => selectListSummary(state, list, today));
}
