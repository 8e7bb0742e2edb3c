import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Accent, Headline } from "@/components/Headline";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { useToday } from "@/context/TodayContext";
import { getBillPlan, listUpcomingOccurrences, type BillPlan } from "@/domain/billPlan";
import { useBills } from "@/hooks/useBills";
import { useArchivedLists } from "@/hooks/useLists";
import { usePlus } from "@/hooks/usePlus";
import { Drawing } from "@/illustrations/Drawing";

import { BillRow } from "./BillRow";
import { BillSections } from "./BillSections";
import { BillSummary } from "./BillSummary";
import { PaywallButton } from "../shared/PaywallButton";
import { PLUS_FEATURES } from "../shared/plusFeatures";
import { PlusGate } from "../shared/PlusGate";

const TITLE = "Bill Planner";

function NoBillsState(): ReactElement {
  const { gradientName, drawFigure } = PLUS_FEATURES.bills;

  return (
    <EmptyState
      gradientName={gradientName}
      figure={<Drawing markup={drawFigure()} size={112} />}
      title={
        <>
          See your bills <Accent>coming</Accent>.
        </>
      }
      message="Add anything you pay again and again, like phone credit or a game pass."
    />
  );
}

/** Shows no overdue dates, because they cannot be recorded or skipped without Plus. */
function ReadOnlyBills({ plan }: { plan: BillPlan }): ReactElement {
  const today = useToday();
  const { hasEnded } = usePlus();

  return (
    <Screen title={TITLE} footer={<PaywallButton />}>
      <VStack gap="sm">
        <Headline>
          Your bills are <Accent>still here</Accent>.
        </Headline>
        <AppText color="textSecondary">
          {hasEnded && "Your Plus has ended. "}You can always read your bills. Changing them or
          recording a payment needs Plus.
        </AppText>
      </VStack>
      <RowGroup>
        {listUpcomingOccurrences(plan, today).map(({ bill, dueDate }) => (
          <BillRow key={bill.id} bill={bill} dueDate={dueDate} />
        ))}
        {plan.inactive.map(({ bill }) => (
          <BillRow key={bill.id} bill={bill} dueDate={null} />
        ))}
      </RowGroup>
    </Screen>
  );
}

export function BillsScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { isActive } = usePlus();
  const { bills, paidDueDates } = useBills();
  const archivedLists = useArchivedLists();
  const plan = useMemo(
    () => getBillPlan(bills, archivedLists, paidDueDates, today),
    [bills, archivedLists, paidDueDates, today],
  );

  if (!isActive && bills.length > 0) return <ReadOnlyBills plan={plan} />;
  return (
    <Screen
      title={TITLE}
      footer={
        isActive && (
          <Button
            label="Add a bill"
            icon="plus"
            onPress={() => navigation.navigate("BillEditor")}
          />
        )
      }
    >
      <PlusGate feature="bills">
        {bills.length === 0 ? (
          <NoBillsState />
        ) : (
          <>
            <BillSummary plan={plan} />
            <BillSections plan={plan} />
          </>
        )}
      </PlusGate>
    </Screen>
  );
}
