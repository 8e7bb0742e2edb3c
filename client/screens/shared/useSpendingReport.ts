import { useMemo, useState } from "react";

import {
  resolveRange,
  type RangeSelection,
  type ReportContext,
} from "@/domain/reports/reportRange";
import { getSpendingReport, type SpendingReport } from "@/domain/reports/spendingReport";
import type { MoneyList } from "@/domain/schemas/list";

import { useReportContext } from "./useReportContext";

export interface ReportProps {
  report: SpendingReport;
  context: ReportContext;
}

export interface ReportState extends ReportProps {
  rangeSelection: RangeSelection;
  selectRange: (selection: RangeSelection) => void;
}

export function useSpendingReport(list: MoneyList): ReportState {
  const context = useReportContext(list);
  const [rangeSelection, selectRange] = useState<RangeSelection>("4weeks");
  const report = useMemo(
    () => getSpendingReport(resolveRange(rangeSelection, context), context),
    [rangeSelection, context],
  );
  return { report, context, rangeSelection, selectRange };
}
