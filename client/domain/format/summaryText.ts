import { formatShortDate } from "./dateFormat";
import type { IsoDate } from "../dates";
import type { ListSummary } from "../ledger";
import type { Locale } from "../locale";
import { formatAmount, formatBalance } from "./moneyFormat";
import { formatCount } from "./text";

export interface SummaryText {
  /** "$18.40 left" or "$1.00 over". Null before the list starts. */
  balance: string | null;
  /** "4 days left" or "Starts on 1 Feb". */
  timeLeft: string;
  /** "$4.60 a day". Null when there is nothing to divide. */
  dailyAmount: string | null;
}

export function getSummaryText(
  summary: ListSummary,
  currency: string,
  today: IsoDate,
  locale: Locale,
): SummaryText {
  if (summary.status === "notStarted") {
    return {
      balance: null,
      timeLeft: `Starts on ${formatShortDate(summary.startDate, today)}`,
      dailyAmount: null,
    };
  }
  const balance = formatBalance(summary.remainingMinor, currency, locale);
  const isDivisible = summary.remainingMinor > 0 && summary.remainingDayCount > 1;
  return {
    balance: summary.remainingMinor < 0 ? balance : `${balance} left`,
    timeLeft: `${formatCount(summary.remainingDayCount, "day")} left`,
    dailyAmount: isDivisible
      ? `${formatAmount(summary.dailyAmountMinor, currency, locale)} a day`
      : null,
  };
}
