import { useMemo, useState } from "react";

import { addDays, isInRange, type IsoDate } from "@/domain/dates";
import { filterEntriesByRange } from "@/domain/entries";
import { getPeriod, type ListSummary, type Period } from "@/domain/ledger";
import { getNextResetDate } from "@/domain/periods";
import type { Entry } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";
import { useListEntries } from "@/hooks/useListEntries";
import { useListSummary } from "@/hooks/useListSummary";

export interface PeriodBrowser {
  /** The current period. */
  summary: ListSummary;
  /** The displayed period. */
  period: Period;
  periodEntries: Entry[];
  isCurrent: boolean;
  /** True if an entry is dated after the current period, as after traveling west. */
  hasLaterEntries: boolean;
  showPreviousPeriod: (() => void) | null;
  showNextPeriod: (() => void) | null;
}

export function usePeriodBrowser(list: MoneyList): PeriodBrowser {
  const entries = useListEntries(list.id);
  const summary = useListSummary(list);
  // Null follows the current period across midnight.
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);

  const period = useMemo(
    () =>
      selectedDate && selectedDate >= list.startDate
        ? getPeriod(list, entries, selectedDate)
        : summary,
    [list, entries, selectedDate, summary],
  );
  const periodEntries = useMemo(() => filterEntriesByRange(entries, period), [entries, period]);
  const lastEntryDate = entries.at(-1)?.date ?? list.startDate;
  const hasNext = period.endDate < summary.endDate || period.endDate < lastEntryDate;

  function showDate(date: IsoDate): void {
    setSelectedDate(isInRange(date, summary) ? null : date);
  }

  return {
    summary,
    period,
    periodEntries,
    isCurrent: period.startDate === summary.startDate,
    hasLaterEntries: lastEntryDate > summary.endDate,
    showPreviousPeriod:
      period.startDate > list.startDate ? () => showDate(addDays(period.startDate, -1)) : null,
    showNextPeriod: hasNext ? () => showDate(getNextResetDate(period)) : null,
  };
}
