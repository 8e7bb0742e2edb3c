import { type ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { sumOccurrences, type BillOccurrence } from "@/domain/bills";
import { checkPurchase, type ListSummary } from "@/domain/ledger";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface DueBillsNoticeProps {
  /** The list's figures after the purchase that is being checked. */
  summary: ListSummary;
  occurrences: readonly BillOccurrence[];
  currency: string;
}

/** Mentions the list's unpaid bills up to its next reset, and the balance after them. */
export function DueBillsNotice({
  occurrences,
  summary,
  currency,
}: DueBillsNoticeProps): ReactElement | null {
  const { formatAmount, formatBalance } = useMoneyFormat(currency);

  if (occurrences.length === 0) return null;
  const totalMinor = sumOccurrences(occurrences);
  const { remainingMinor } = checkPurchase(summary, totalMinor);
  const subject =
    occurrences.length === 1
      ? `${occurrences[0].bill.name} (${formatAmount(totalMinor)}) is`
      : `${occurrences.length} bills (${formatAmount(totalMinor)}) are`;
  const effect = remainingMinor < 0 ? "put you" : "leave";

  return (
    <Notice
      tone={remainingMinor < 0 ? "warning" : "info"}
      message={`${subject} due before your next allowance. That would ${effect} ${formatBalance(remainingMinor)}.`}
    />
  );
}
