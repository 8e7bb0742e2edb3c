import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { Section } from "@/components/Section";
import { HStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/context/TodayContext";
import type { BillPlan } from "@/domain/billPlan";
import type { BillOccurrence } from "@/domain/bills";
import { formatDueStatus } from "@/domain/format/billText";

import { BillRow } from "./BillRow";
import { useBillActions } from "./useBillActions";
import { useBillMenu } from "./useBillMenu";

function DueBillCard({ occurrence }: { occurrence: BillOccurrence }): ReactElement {
  const { bill, dueDate } = occurrence;
  const today = useToday();
  const actions = useBillActions(occurrence);
  const openMenu = useBillMenu(occurrence, actions);

  return (
    <RowGroup>
      <BillRow bill={bill} dueDate={dueDate} onPress={openMenu} />
      <HStack wrap gap="sm" justify="space-between" style={styles.paymentRow}>
        <AppText variant="captionStrong" color={dueDate < today ? "warning" : "accent"}>
          {formatDueStatus(dueDate, today)}
        </AppText>
        <Button
          label="Record as paid"
          accessibilityLabel={`Record as paid, ${bill.name}`}
          variant="secondary"
          size="small"
          onPress={actions.recordPayment}
        />
      </HStack>
    </RowGroup>
  );
}

interface MenuBillRowProps {
  occurrence: BillOccurrence;
  isInactive?: boolean;
}

function MenuBillRow({ occurrence, isInactive }: MenuBillRowProps): ReactElement {
  const openMenu = useBillMenu(occurrence, useBillActions(occurrence));
  const { bill, dueDate } = occurrence;
  return <BillRow bill={bill} dueDate={isInactive ? null : dueDate} onPress={openMenu} />;
}

interface BillGroupProps {
  title: string;
  occurrences: readonly BillOccurrence[];
  isInactive?: boolean;
}

function BillGroup({ title, occurrences, isInactive }: BillGroupProps): ReactElement | null {
  if (occurrences.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {occurrences.map((occurrence) => (
          <MenuBillRow key={occurrence.bill.id} occurrence={occurrence} isInactive={isInactive} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function BillSections({
  plan: { dueSoon, dueLater, inactive },
}: {
  plan: BillPlan;
}): ReactElement {
  return (
    <>
      {dueSoon.length > 0 && (
        <Section title="Due next">
          {dueSoon.map((occurrence) => (
            <DueBillCard key={occurrence.bill.id} occurrence={occurrence} />
          ))}
        </Section>
      )}
      <BillGroup title="Coming up" occurrences={dueLater} />
      <BillGroup title="Paused" occurrences={inactive} isInactive />
    </>
  );
}

const styles = StyleSheet.create({
  paymentRow: { paddingVertical: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
});
