import { useMemo, type ReactElement } from "react";

import { Card } from "@/components/Card";
import { LineChart } from "@/components/charts/LineChart";
import { SectionLabel } from "@/components/SectionLabel";
import { getTrend } from "@/domain/format/reportText";

import type { ReportProps } from "../shared/useSpendingReport";

export function TrendCard({ report, context }: ReportProps): ReactElement {
  const { title, ...chartProps } = useMemo(() => getTrend(report, context), [report, context]);
  const { id, currency } = context.list;
  const { startDate, endDate } = report.range;

  return (
    <Card>
      <SectionLabel>{title}</SectionLabel>
      <LineChart key={`${id} ${startDate} ${endDate}`} currency={currency} {...chartProps} />
    </Card>
  );
}
