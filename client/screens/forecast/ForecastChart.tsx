import { useMemo, type ReactElement } from "react";

import { Card } from "@/components/Card";
import { ChartHeader } from "@/components/charts/ChartHeader";
import { ChartMarker, type MarkerStyle } from "@/components/charts/ChartMarker";
import { LineChart, type LineChartPoint } from "@/components/charts/LineChart";
import { useTheme } from "@/context/ThemeContext";
import { useToday } from "@/context/TodayContext";
import type { IsoDate } from "@/domain/dates";
import type { Forecast, ForecastDay } from "@/domain/forecast";
import { formatDate, formatRelativeDate } from "@/domain/format/dateFormat";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

const MARKERS = {
  Allowance: { shape: "square", colorIndex: 2 },
  Bill: { shape: "diamond", colorIndex: 1 },
  "Allowance and bill": { shape: "ring", colorIndex: 4 },
} as const;

/** More markers than this, as with a daily allowance, would cover the line. */
const MAX_ALLOWANCE_MARKER_COUNT = 7;

type MarkerName = keyof typeof MARKERS;

function hasAllowance({ reset }: ForecastDay): boolean {
  return reset !== null && reset.allowanceMinor > 0;
}

function getMarkerName(day: ForecastDay, allowanceCount: number): MarkerName | null {
  const isAllowanceMarked = hasAllowance(day) && allowanceCount <= MAX_ALLOWANCE_MARKER_COUNT;
  if (day.bills.length > 0) return isAllowanceMarked ? "Allowance and bill" : "Bill";
  return isAllowanceMarked ? "Allowance" : null;
}

function getMarkerStyle(name: MarkerName, chartColors: readonly string[]): MarkerStyle {
  const { shape, colorIndex } = MARKERS[name];
  return { shape, color: chartColors[colorIndex] };
}

function getPoints(
  { days, lowestDay, allowanceCount }: Forecast,
  chartColors: readonly string[],
  today: IsoDate,
): LineChartPoint[] {
  return days.map((day) => {
    const markerName = getMarkerName(day, allowanceCount);
    const labels = [
      formatRelativeDate(day.date, today),
      day === lowestDay && "Lowest point",
      hasAllowance(day) && "Allowance",
      ...day.bills.map(({ bill }) => bill.name),
    ];
    return {
      valueMinor: day.balanceMinor,
      axisLabel: formatDate(day.date, "d MMM"),
      description: labels.filter(Boolean).join(" · "),
      marker: markerName ? getMarkerStyle(markerName, chartColors) : undefined,
    };
  });
}

interface ForecastChartProps {
  forecast: Forecast;
  currency: string;
}

export function ForecastChart({ forecast, currency }: ForecastChartProps): ReactElement {
  const { days, endDay, lowestDay, allowanceCount } = forecast;
  const { chart: chartColors } = useTheme();
  const today = useToday();
  const { formatBalance } = useMoneyFormat(currency);
  const markerNames = [
    ...new Set(days.flatMap((day) => getMarkerName(day, allowanceCount) ?? [])),
  ].sort();
  const points = useMemo(
    () => getPoints(forecast, chartColors, today),
    [forecast, chartColors, today],
  );

  return (
    <Card>
      <ChartHeader
        title="Day by day"
        legendItems={markerNames.map((name) => ({
          label: name,
          symbol: <ChartMarker {...getMarkerStyle(name, chartColors)} />,
        }))}
      />
      <LineChart
        points={points}
        currency={currency}
        defaultIndex={days.indexOf(lowestDay)}
        summary={`Forecast from ${formatBalance(days[0].balanceMinor)} today to ${formatBalance(endDay.balanceMinor)} on ${formatRelativeDate(endDay.date, today)}`}
      />
    </Card>
  );
}
