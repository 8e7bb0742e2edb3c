import { divideRound, sumValues } from "../arithmetic";
import { countDays, type DateRange } from "../dates";
import { filterEntriesByRange } from "../entries";
import { PART_LABELS } from "../parts";
import { getSettingsRanges } from "../periods";
import { getFirstWeekday, type ReportContext } from "./reportRange";
import { PARTS, type Entry, type Part } from "../schemas/entry";
import type { MoneyList } from "../schemas/list";
import { groupSpending, isSpending } from "../spending";
import {
  getBucketUnit,
  getSpendingBuckets,
  type BucketUnit,
  type SpendingBucket,
} from "./spendingBuckets";

interface PartSpending {
  part: Part | null;
  label: string;
  /** An index into the theme's `chart` colors. */
  colorIndex: number;
  spentMinor: number;
}

export interface SpendingReport {
  range: DateRange;
  /** The entries of every type within `range`, oldest first. */
  entries: Entry[];
  spentMinor: number;
  purchaseCount: number;
  /** Rounded to the nearest minor unit. */
  dailyAverageMinor: number;
  noSpendDayCount: number;
  /** The latest of the purchases with the highest amount. */
  largestPurchase: Entry | null;
  bucketUnit: BucketUnit;
  buckets: SpendingBucket[];
  /** Null unless every bucket is a week with this same allowance. */
  weeklyAllowanceMinor: number | null;
  /** Highest first. Spending without a part is included only if there is some. */
  parts: PartSpending[];
}

function getWeeklyAllowance(list: MoneyList, range: DateRange): number | null {
  const settingsInRange = getSettingsRanges(list)
    .filter(({ startDate, endDate }) => startDate <= range.endDate && endDate >= range.startDate)
    .map(({ settings }) => settings);
  const { allowanceMinor } = settingsInRange[0];
  const isConstant = settingsInRange.every(
    (settings) => settings.interval === "weekly" && settings.allowanceMinor === allowanceMinor,
  );
  return isConstant && allowanceMinor > 0 ? allowanceMinor : null;
}

function getPartSpending(purchases: readonly Entry[]): PartSpending[] {
  const spentMinorByPart = groupSpending(purchases, (entry) => entry.part);
  return [...PARTS, null]
    .map((part, colorIndex) => ({
      part,
      label: part ? PART_LABELS[part] : "No part",
      colorIndex,
      spentMinor: spentMinorByPart.get(part) ?? 0,
    }))
    .filter(({ part, spentMinor }) => part !== null || spentMinor > 0)
    .sort(
      (first, second) =>
        second.spentMinor - first.spentMinor || first.colorIndex - second.colorIndex,
    );
}

/** `range` must come from `resolveRange`. A range of at most a week is divided into days. */
export function getSpendingReport(range: DateRange, context: ReportContext): SpendingReport {
  const entries = filterEntriesByRange(context.entries, range);
  const purchases = entries.filter(isSpending);
  const spentMinorByDate = groupSpending(purchases, (entry) => entry.date);
  const spentMinor = sumValues([...spentMinorByDate.values()]);
  const dayCount = countDays(range);
  const bucketUnit = getBucketUnit(range);

  return {
    range,
    entries,
    spentMinor,
    purchaseCount: purchases.length,
    dailyAverageMinor: divideRound(spentMinor, dayCount),
    noSpendDayCount: dayCount - spentMinorByDate.size,
    largestPurchase: purchases.reduce<Entry | null>(
      (largest, entry) => (largest && largest.amountMinor > entry.amountMinor ? largest : entry),
      null,
    ),
    bucketUnit,
    buckets: getSpendingBuckets(spentMinorByDate, range, getFirstWeekday(context, range.endDate)),
    weeklyAllowanceMinor: bucketUnit === "week" ? getWeeklyAllowance(context.list, range) : null,
    parts: getPartSpending(purchases),
  };
}
