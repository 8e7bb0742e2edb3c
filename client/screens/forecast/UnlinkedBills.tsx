import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { useToday } from "@/context/TodayContext";
import { sumOccurrences, type BillOccurrence } from "@/domain/bills";
import { formatDueDate } from "@/domain/format/billText";
import { formatCount } from "@/domain/format/text";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface OccurrencesProps {
  occurrences: readonly BillOccurrence[];
}

/** `occurrences` belong to one bill. */
function BillTotalRow({ occurrences }: OccurrencesProps): ReactElement {
  const [{ bill, dueDate }] = occurrences;
  const today = useToday();
  const { formatAmount } = useMoneyFormat(bill.currency);

  return (
    <Row
      label={bill.name}
      value={formatAmount(sumOccurrences(occurrences))}
      description={`${formatCount(occurrences.length, "payment")}, next due ${formatDueDate(dueDate, today)}.`}
    />
  );
}

export function UnlinkedBills({ occurrences }: OccurrencesProps): ReactElement | null {
  const billIds = [...new Set(occurrences.map(({ bill }) => bill.id))];

  if (billIds.length === 0) return null;
  return (
    <Section title="Not counted · bills with no list">
      <RowGroup>
        {billIds.map((billId) => (
          <BillTotalRow
            key={billId}
            occurrences={occurrences.filter(({ bill }) => bill.id === billId)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
