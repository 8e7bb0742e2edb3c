import { useMemo } from "react";

import { useToday } from "@/context/TodayContext";
import { getForecast, type Forecast } from "@/domain/forecast";
import type { MoneyList } from "@/domain/schemas/list";
import { useBills } from "@/hooks/useBills";
import { useListEntries } from "@/hooks/useListEntries";

export function useForecast(list: MoneyList, dayCount: number): Forecast {
  const today = useToday();
  const entries = useListEntries(list.id);
  const { bills, paidDueDates } = useBills();

  return useMemo(
    () => getForecast({ list, entries, bills, paidDueDates, today, dayCount }),
    [list, entries, bills, paidDueDates, today, dayCount],
  );
}
