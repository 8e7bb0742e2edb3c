import { divideRound } from "../arithmetic";
import { formatDate, formatDateRange, formatLongDate, formatShortDate } from "./dateFormat";
import { countDays, type IsoDate } from "../dates";
import { formatAmount, groupDigits } from "./moneyFormat";
import { capitalizeText, formatCount } from "./text";
import type { ChartPoint, ChartReference } from "../reports/chartGeometry";
import { describeRange, type ReportContext } from "../reports/reportRange";
import type { BucketUnit, SpendingBucket } from "../reports/spendingBuckets";
import type { SpendingReport } from "../reports/spendingReport";

/** A sentence with one emphasized span. */
interface AccentedText {
  prefix: string;
  accent: string;
  suffix: string;
}

interface Trend {
  title: string;
  points: (ChartPoint & { description: string })[];
  reference?: ChartReference;
  summary: string;
}

interface Highlight {
  label: string;
  value: string;
  description: string;
}

const MAX_POINTS_WITH_DAY_LABELS = 53;

/** Names a leading part only if it exceeds every other part and the spending that has no part. */
export function getReportHeadline(
  report: SpendingReport,
  context: ReportContext,
  rangeText = describeRange(report.range, context),
): AccentedText {
  const { spentMinor, purchaseCount, parts } = report;
  if (spentMinor === 0) return { prefix: "", accent: "Nothing", suffix: ` spent ${rangeText}.` };

  const amount = formatAmount(spentMinor, context.list.currency, context.locale);
  const topParts = parts.filter((part) => part.spentMinor === parts[0].spentMinor);
  if (topParts.some(({ part }) => part === null)) {
    const suffix = ` spent ${rangeText}, on ${formatCount(purchaseCount, "purchase")}.`;
    return { prefix: "", accent: amount, suffix };
  }

  const prefix = `${amount} spent ${rangeText}. `;
  if (topParts.length > 2) return { prefix, accent: "All three parts", suffix: " tied." };
  const accent = topParts.map(({ label }) => label).join(" and ");
  if (topParts.length === 2) return { prefix, accent, suffix: " tied for the most." };
  return {
    prefix,
    accent,
    suffix: parts[0].spentMinor === spentMinor ? " took it all." : " took the most.",
  };
}

/** Returns "52%". Only an empty share reads "0%", and only the whole reads "100%". */
export function formatShare(shareMinor: number, totalMinor: number): string {
  if (shareMinor === 0) return "0%";
  const percent = divideRound(shareMinor * 100, totalMinor);
  if (percent === 0) return "under 1%";
  return percent === 100 && shareMinor < totalMinor ? "over 99%" : `${percent}%`;
}

function describeBucket(bucket: SpendingBucket, unit: BucketUnit, today: IsoDate): string {
  if (unit === "day") return formatLongDate(bucket.startDate, today);
  const dates = formatDateRange(bucket, today);
  if (!bucket.isPartial) return unit === "week" ? dates : formatDate(bucket.startDate, "MMMM yyyy");
  return `${dates}, ${formatCount(countDays(bucket), "day")}${bucket.endDate === today ? " so far" : ""}`;
}

/** Returns the labeled points of the report's line chart. */
export function getTrend(report: SpendingReport, { list, today, locale }: ReportContext): Trend {
  const { buckets, bucketUnit, weeklyAllowanceMinor } = report;
  const datePattern =
    bucketUnit === "month" || buckets.length > MAX_POINTS_WITH_DAY_LABELS ? "MMM ’yy" : "d MMM";
  const points = buckets.map((bucket) => ({
    valueMinor: bucket.spentMinor,
    axisLabel: formatDate(bucket.startDate, bucketUnit === "day" ? "EEE" : datePattern),
    description: describeBucket(bucket, bucketUnit, today),
  }));
  const peak = points.reduce((highest, point) =>
    point.valueMinor >= highest.valueMinor ? point : highest,
  );
  const peakAmount = formatAmount(peak.valueMinor, list.currency, locale);

  return {
    title: capitalizeText(`${bucketUnit} by ${bucketUnit}`),
    points,
    reference:
      weeklyAllowanceMinor === null
        ? undefined
        : { valueMinor: weeklyAllowanceMinor, label: "Allowance" },
    summary: `Spending over ${formatCount(points.length, bucketUnit)}. The highest is ${peakAmount}, ${peak.description}.`,
  };
}

/** Returns no highlights for a report without spending. */
export function getHighlights(
  report: SpendingReport,
  { list, today, locale }: ReportContext,
): Highlight[] {
  const { largestPurchase } = report;
  if (!largestPurchase) return [];
  const dayCount = countDays(report.range);

  return [
    {
      label: "Average day",
      value: formatAmount(report.dailyAverageMinor, list.currency, locale),
      description: `${formatCount(report.purchaseCount, "purchase")} in ${formatCount(dayCount, "day")}`,
    },
    {
      label: "Biggest purchase",
      value: formatAmount(largestPurchase.amountMinor, list.currency, locale),
      description: [largestPurchase.note, formatShortDate(largestPurchase.date, today)]
        .filter(Boolean)
        .join(" · "),
    },
    {
      label: "No-spend days",
      value: groupDigits(String(report.noSpendDayCount), locale.groupSeparator),
      description: "No purchase written down",
    },
  ];
}
