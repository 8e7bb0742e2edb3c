import type { Theme } from "@/constants/theme";

import { sumValues } from "../arithmetic";
import { getWeekday, isInRange } from "../dates";
import { isCountedTopUp } from "../entries";
import { formatWeekday } from "../format/dateFormat";
import { formatAmount } from "../format/moneyFormat";
import { formatCount } from "../format/text";
import { listPeriodRanges } from "../periods";
import type { ReportContext } from "../reports/reportRange";
import type { SpendingReport } from "../reports/spendingReport";
import type { Entry } from "../schemas/entry";
import type { Jar } from "../schemas/jar";
import { groupSpending } from "../spending";

export interface Story {
  report: SpendingReport;
  context: ReportContext;
  jars: readonly Jar[];
  /** A light theme. */
  theme: Theme;
  /** TrueType data in base64, by font family. */
  fonts: Record<string, string>;
  /** JPEG data in base64, by `photoRef`. */
  photos: ReadonlyMap<string, string>;
}

/** About 50 pages. */
export const MAX_STORY_ENTRIES = 1500;

/** Returns the entries that the story lists: the latest `MAX_STORY_ENTRIES`, oldest first. */
export function getListedEntries(report: SpendingReport): Entry[] {
  return report.entries.slice(-MAX_STORY_ENTRIES);
}

export function getListedPhotoRefs(report: SpendingReport): string[] {
  return getListedEntries(report).flatMap((entry) => entry.photoRefs);
}

function describeIncome(
  { range, entries }: SpendingReport,
  { list, locale }: ReportContext,
): string {
  const periods = listPeriodRanges(list, range).filter(({ startDate }) =>
    isInRange(startDate, range),
  );
  const topUps = entries.filter(isCountedTopUp);
  const sources = [
    {
      name: "allowance",
      amountMinor: sumValues(periods.map(({ settings }) => settings.allowanceMinor)),
    },
    { name: "top-ups", amountMinor: sumValues(topUps.map((entry) => entry.amountMinor)) },
  ]
    .filter(({ amountMinor }) => amountMinor > 0)
    .map(
      ({ name, amountMinor }) => `${formatAmount(amountMinor, list.currency, locale)} in ${name}`,
    );
  return sources.length > 0 ? `You got ${sources.join(" and ")}.` : "No new money came in.";
}

function describeSpending(
  { spentMinor, purchaseCount }: SpendingReport,
  { list, locale }: ReportContext,
): string {
  return purchaseCount > 0
    ? `You spent ${formatAmount(spentMinor, list.currency, locale)} on ${formatCount(purchaseCount, "purchase")}.`
    : "You didn’t write down any purchases.";
}

/** Returns null for a range of at most a week, or if no single weekday leads. */
function describePeakWeekday({ entries, bucketUnit }: SpendingReport): string | null {
  const [first, second] = [...groupSpending(entries, (entry) => getWeekday(entry.date))]
    .map(([weekday, spentMinor]) => ({ weekday, spentMinor }))
    .sort((left, right) => right.spentMinor - left.spentMinor);
  if (bucketUnit === "day" || !second || first.spentMinor === second.spentMinor) return null;
  return `More went out on ${formatWeekday(first.weekday)}s than on any other day of the week.`;
}

export function getStorySentences(report: SpendingReport, context: ReportContext): string[] {
  return [
    describeIncome(report, context),
    describeSpending(report, context),
    describePeakWeekday(report),
  ].filter((sentence) => sentence !== null);
}
