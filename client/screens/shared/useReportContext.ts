import { useMemo } from "react";

import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import type { ReportContext } from "@/domain/reports/reportRange";
import type { MoneyList } from "@/domain/schemas/list";
import { useListEntries } from "@/hooks/useListEntries";

export function useReportContext(list: MoneyList): ReportContext {
  const entries = useListEntries(list.id);
  const today = useToday();
  const locale = useLocale();
  return useMemo(() => ({ list, entries, today, locale }), [list, entries, today, locale]);
}
