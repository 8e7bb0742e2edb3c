import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useMoneyFormat, type MoneyFormat } from "@/hooks/useMoneyFormat";

import type { PurchaseCheck } from "./usePurchaseCheck";

interface PurchaseNoticesProps {
  check: PurchaseCheck;
  currency: string;
}

function describeDueBills(
  { dueBills, billTotalMinor, remainingAfterBillsMinor }: PurchaseCheck,
  { formatAmount, formatBalance }: MoneyFormat,
): string {
  const subject =
    dueBills.length === 1
      ? `${dueBills[0].bill.name} (${formatAmount(billTotalMinor)}) is`
      : `${dueBills.length} bills (${formatAmount(billTotalMinor)}) are`;
  const effect = remainingAfterBillsMinor < 0 ? "put you" : "leave";
  return `${subject} due before your next allowance. That would ${effect} ${formatBalance(remainingAfterBillsMinor)}.`;
}

/** Warns of overspending, and states the balance after the bills due before the next reset. */
export function PurchaseNotices({ check, currency }: PurchaseNoticesProps): ReactElement {
  const moneyFormat = useMoneyFormat(currency);

  return (
    <>
      {check.amountMinor > 0 && check.summaryAfter.remainingMinor < 0 && (
        <Notice
          tone="warning"
          message={`That’s more than you have left.${check.reducesNextAllowance ? " The rest would come out of your next allowance." : ""}`}
        />
      )}
      {check.dueBills.length > 0 && (
        <Notice
          tone={check.remainingAfterBillsMinor < 0 ? "warning" : "info"}
          message={describeDueBills(check, moneyFormat)}
        />
      )}
    </>
  );
}
