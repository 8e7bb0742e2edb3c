import { useDeferredValue, useMemo, useState } from "react";

import { useLocale } from "@/context/DeviceSettingsContext";
import type { Entry } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";
import {
  getEntryTotals,
  searchEntries,
  type EntryFilters,
  type EntryTotals,
} from "@/domain/search";
import { useListEntries } from "@/hooks/useListEntries";

export interface HistorySearch {
  query: string;
  setQuery: (query: string) => void;
  filters: EntryFilters;
  updateFilters: (changes: EntryFilters) => void;
  hasFilters: boolean;
  /** True while there is a query or a filter. */
  isFiltered: boolean;
  resetSearch: () => void;
  /** All of the list's entries, oldest first. */
  entries: readonly Entry[];
  results: Entry[];
  totals: EntryTotals;
}

export function useHistorySearch({ id: listId, currency }: MoneyList): HistorySearch {
  const entries = useListEntries(listId);
  const { decimalSeparator } = useLocale();
  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState<EntryFilters>({});
  // The text field renders first, so rendering the results never delays a key press.
  const deferredQuery = useDeferredValue(query);

  const results = useMemo(
    () => searchEntries(entries, { query: deferredQuery, currency, decimalSeparator, ...filters }),
    [entries, deferredQuery, currency, decimalSeparator, filters],
  );
  const totals = useMemo(() => getEntryTotals(results), [results]);
  const hasFilters = Object.values(filters).some(Boolean);

  function resetSearch(): void {
    setQuery("");
    setFilters({});
  }

  return {
    query,
    setQuery,
    filters,
    updateFilters: (changes) => setFilters((previous) => ({ ...previous, ...changes })),
    hasFilters,
    isFiltered: hasFilters || deferredQuery.trim() !== "",
    resetSearch,
    entries,
    results,
    totals,
  };
}
