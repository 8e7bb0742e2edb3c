import { sumValues } from "../arithmetic";
import { getMonthGrid, type MonthGrid } from "./calendar";
import { buildDate, getMonth, getMonthRange, type IsoMonth } from "../dates";
import { filterEntriesByRange } from "../entries";
import type { ReportContext } from "./reportRange";
import { formatDate } from "../format/dateFormat";
import { formatAmount } from "../format/moneyFormat";
import { groupSpending } from "../spending";

export interface YearOverview {
  spentMinor: number;
  /** January to December, with spending levels on one scale. */
  months: MonthGrid[];
}

export function getYearOverview(year: number, { entries, locale }: ReportContext): YearOverview {
  const range = { startDate: buildDate(year, 1, 1), endDate: buildDate(year, 12, 31) };
  const spentMinorByDate = groupSpending(
    filterEntriesByRange(entries, range),
    (entry) => entry.date,
  );
  const months = Array.from({ length: 12 }, (_, index) =>
    getMonthGrid(getMonth(buildDate(year, index + 1, 1)), spentMinorByDate, locale.firstWeekday),
  );
  return { spentMinor: sumValues(months.map((month) => month.spentMinor)), months };
}

/** `pattern` is a date-fns format string. */
export function formatMonthName(month: IsoMonth, pattern = "MMMM"): string {
  return formatDate(getMonthRange(month).startDate, pattern);
}

/** Returns a sentence about the highest month, or null unless two months have spending to compare. */
export function describePeakMonth(
  { months }: YearOverview,
  { list, locale }: ReportContext,
): string | null {
  if (months.filter((month) => month.spentMinor > 0).length < 2) return null;

  const peakMinor = Math.max(...months.map((month) => month.spentMinor));
  const peakMonths = months.filter((month) => month.spentMinor === peakMinor);
  const amount = formatAmount(peakMinor, list.currency, locale);
  return peakMonths.length === 1
    ? `You spent the most in ${formatMonthName(peakMonths[0].month)}: ${amount}.`
    : `${peakMonths.length} months tied for the most, at ${amount} each.`;
}
