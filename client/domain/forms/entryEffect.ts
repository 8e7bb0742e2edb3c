import { isInRange } from "../dates";
import { getSignedAmount } from "../entries";
import type { EntryContext } from "./entryDraft";
import { formatDateRange, formatShortDate } from "../format/dateFormat";
import { getJarName } from "../format/entryText";
import { formatBalance } from "../format/moneyFormat";
import { getPeriodLabels } from "../format/scheduleText";
import { getPlanPercents } from "../jars";
import { checkPurchase, getCarryOverChain, type ListSummary } from "../ledger";
import { getPeriodRange } from "../periods";
import type { Entry } from "../schemas/entry";

export interface EntryEffect {
  message: string;
  isWarning: boolean;
}

/** Describes what saving `entry` would do. `summary` is the current period without that entry. */
export function getEntryEffect(
  entry: Entry,
  summary: ListSummary,
  { list, jars, isNew, jarBalances, lastAdjustmentDate, today, locale }: EntryContext,
): EntryEffect {
  const formatListBalance = (amountMinor: number): string =>
    formatBalance(amountMinor, list.currency, locale);
  const formatJarBalance = (jarId: string, changeMinor: number): string =>
    `${getJarName(jars, jarId)} ${formatListBalance(jarBalances[jarId] + changeMinor)}`;
  const periodLabel = getPeriodLabels(summary.settings.interval).current;

  if (entry.fromJarId && entry.toJarId) {
    const message = `${formatJarBalance(entry.fromJarId, -entry.amountMinor)} · ${formatJarBalance(entry.toJarId, entry.amountMinor)}`;
    return { message, isWarning: false };
  }

  if (entry.amountMinor === 0) {
    const verb = summary.remainingMinor < 0 ? "You’re" : "You have";
    return {
      message: `${verb} ${formatListBalance(summary.remainingMinor)} ${periodLabel}`,
      isWarning: false,
    };
  }

  const countedRange = {
    startDate: getCarryOverChain(list, today).startDate,
    endDate: summary.endDate,
  };
  if (!isInRange(entry.date, countedRange)) {
    const message = `Counts in ${formatDateRange(getPeriodRange(list, entry.date), today)}, so ${periodLabel} stays the same`;
    return { message, isWarning: false };
  }

  if (isNew && lastAdjustmentDate && entry.date < lastAdjustmentDate) {
    const message = `Your wallet match on ${formatShortDate(lastAdjustmentDate, today)} may already cover this`;
    return { message, isWarning: true };
  }

  const { remainingMinor, dailyAmountMinor } = checkPurchase(summary, -getSignedAmount(entry));
  if (remainingMinor < 0)
    return { message: `Leaves you ${formatListBalance(remainingMinor)}`, isWarning: true };
  const hasPlan = getPlanPercents(list, jars, entry.date) !== null;
  if (
    hasPlan &&
    entry.type === "purchase" &&
    entry.jarId &&
    entry.amountMinor > jarBalances[entry.jarId]
  ) {
    return {
      message: `Leaves ${formatListBalance(remainingMinor)}, with ${formatJarBalance(entry.jarId, -entry.amountMinor)}`,
      isWarning: true,
    };
  }

  const verb = entry.type === "topup" ? "Makes" : "Leaves";
  const perDay =
    summary.remainingDayCount > 1
      ? `, or ${formatListBalance(dailyAmountMinor)} a day`
      : " for today";
  return { message: `${verb} ${formatListBalance(remainingMinor)}${perDay}`, isWarning: false };
}
