import { compareEntries } from "@/domain/entries";
import {
  resolveRange,
  type RangeSelection,
  type ReportContext,
} from "@/domain/reports/reportRange";
import { getSpendingReport } from "@/domain/reports/spendingReport";

import { buildList, US_LOCALE } from "./builders";

/** Defaults to the default list without entries, on Thursday 14 January 2027 in the US. */
export function buildReportContext({
  entries = [],
  ...overrides
}: Partial<ReportContext> = {}): ReportContext {
  return {
    list: buildList(),
    entries: [...entries].sort(compareEntries),
    today: "2027-01-14",
    locale: US_LOCALE,
    ...overrides,
  };
}

export function buildReport(
  overrides: Partial<ReportContext> = {},
  selection: RangeSelection = "all",
) {
  const context = buildReportContext(overrides);
  return { context, report: getSpendingReport(resolveRange(selection, context), context) };
}
