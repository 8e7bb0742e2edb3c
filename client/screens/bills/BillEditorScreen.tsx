import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { Accent, Headline } from "@/components/Headline";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useToday } from "@/context/TodayContext";
import { getPayableDueDate } from "@/domain/bills";
import type { Bill } from "@/domain/schemas/bill";
import { useBills } from "@/hooks/useBills";
import { usePlus } from "@/hooks/usePlus";
import type { RootStackScreenProps } from "@/navigation/routes";

import { BasicFields, ListField, ScheduleFields } from "./BillFields";
import { useBillForm } from "./useBillForm";
import { MissingRecordScreen } from "../shared/MissingRecordScreen";
import { PlusGate } from "../shared/PlusGate";

function BillEditor({ bill }: { bill: Bill | undefined }): ReactElement {
  const today = useToday();
  const { isActive } = usePlus();
  const { paidDueDates } = useBills();
  // Read once, so that a date change at midnight does not mark the due date as edited.
  const [savedOccurrence] = useState(
    () => bill && { bill, dueDate: getPayableDueDate(bill, paidDueDates, today) },
  );
  const form = useBillForm(savedOccurrence);

  return (
    <Screen
      title={bill ? "Edit bill" : "New bill"}
      kind="editor"
      footer={
        isActive && <Button label="Save bill" isBusy={form.isSaving} onPress={form.submitForm} />
      }
    >
      <PlusGate feature="bills">
        <Headline>
          What do you <Accent>pay</Accent>, and when?
        </Headline>
        <BasicFields form={form} />
        <ScheduleFields form={form} />
        <ListField form={form} />
        <Notice tone="info" message="Tuckjar keeps track of bills. It never pays them." />
      </PlusGate>
    </Screen>
  );
}

export function BillEditorScreen({ route }: RootStackScreenProps<"BillEditor">): ReactElement {
  const bill = useBills().bills.find(({ id }) => id === route.params?.billId);

  if (route.params && !bill) {
    return <MissingRecordScreen title="Edit bill" kind="editor" recordName="bill" />;
  }
  return <BillEditor bill={bill} />;
}
