import { useMemo, type ReactElement } from "react";

import { Card } from "@/components/Card";
import { ChartHeader } from "@/components/charts/ChartHeader";
import { LineChart } from "@/components/charts/LineChart";
import { ReferenceSymbol } from "@/components/charts/ReferenceLine";
import { MascotRemark } from "@/components/MascotRemark";
import { getTrend } from "@/domain/format/reportText";

import type { ReportProps } from "../shared/useSpendingReport";

export function TrendCard({ report, context }: ReportProps): ReactElement {
  const { title, ...chartProps } = useMemo(() => getTrend(report, context), [report, context]);
  const { points, reference } = chartProps;
  const { id, currency } = context.list;
  const { startDate, endDate } = report.range;

  if (points.length === 1) {
    return (
      <MascotRemark>
        That’s just one day. With two or more, you’ll get a line chart here.
      </MascotRemark>
    );
  }
  return (
    <Card>
      <ChartHeader
        title={title}
        legendItems={reference ? [{ label: reference.label, symbol: <ReferenceSymbol /> }] : []}
      />
      <LineChart key={`${id} ${startDate} ${endDate}`} currency={currency} {...chartProps} />
    </Card>
  );
}
