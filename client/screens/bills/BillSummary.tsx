import type { ReactElement } from "react";

import { BalanceText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { Accent, Headline } from "@/components/Headline";
import { InverseCard } from "@/components/InverseCard";
import { useToday } from "@/context/TodayContext";
import { BILL_PLAN_DAY_COUNT, type BillPlan } from "@/domain/billPlan";
import { sumOccurrencesByCurrency, type BillOccurrence } from "@/domain/bills";
import { formatDueDate } from "@/domain/format/billText";
import { formatCount } from "@/domain/format/text";

function NextBillHeadline({ occurrence }: { occurrence?: BillOccurrence }): ReactElement {
  const today = useToday();

  if (!occurrence) {
    return (
      <Headline>
        Your bills are <Accent>on a break</Accent>.
      </Headline>
    );
  }
  return (
    <Headline>
      {occurrence.bill.name} {occurrence.dueDate < today ? "was" : "is"} due{" "}
      <Accent>{formatDueDate(occurrence.dueDate, today)}</Accent>.
    </Headline>
  );
}

/** The next bill, and what is still to pay, with one total per currency. */
export function BillSummary({ plan }: { plan: BillPlan }): ReactElement {
  const totals = sumOccurrencesByCurrency(plan.outstanding);

  return (
    <>
      <NextBillHeadline occurrence={plan.dueSoon.at(0) ?? plan.dueLater.at(0)} />
      {totals.length > 0 && (
        <InverseCard accessible>
          <AppText variant="label" color="onInverseSecondary">
            To pay · next {BILL_PLAN_DAY_COUNT} days
          </AppText>
          {totals.map(({ currency, totalMinor }) => (
            <BalanceText
              key={currency}
              amountMinor={totalMinor}
              currency={currency}
              variant={totals.length === 1 ? "display" : "hero"}
              isOnInverse
            />
          ))}
          <AppText variant="caption" color="onInverseSecondary">
            {formatCount(plan.outstanding.length, "payment")}, not recorded yet
          </AppText>
        </InverseCard>
      )}
    </>
  );
}
