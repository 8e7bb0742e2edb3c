import { useCallback, type ReactElement } from "react";

import { AmountField } from "@/components/AmountField";
import { RowGroup } from "@/components/Card";
import { CurrencySelect } from "@/components/CurrencySelect";
import { TextField } from "@/components/Field";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { SegmentedControl } from "@/components/SegmentedControl";
import { VStack } from "@/components/Stack";
import { useDatePicker } from "@/components/useDatePicker";
import { useToday } from "@/context/TodayContext";
import { formatBillSchedule } from "@/domain/format/billText";
import { formatRelativeDate } from "@/domain/format/dateFormat";
import { useActiveLists } from "@/hooks/useLists";

import type { BillForm } from "./useBillForm";
import { useBillListPicker } from "./useBillListPicker";

const REPEAT_OPTIONS = [
  { value: "weekly", label: "Weekly" },
  { value: "monthly", label: "Monthly" },
  { value: "yearly", label: "Yearly" },
] as const;

const SHORTEST_MONTH_DAY_COUNT = 28;

export function BasicFields({ form }: { form: BillForm }): ReactElement {
  const { draft, updateDraft, list, errors, isSubmitted } = form;
  const setCurrency = useCallback((currency: string) => updateDraft({ currency }), [updateDraft]);

  return (
    <RowGroup>
      <TextField
        label="Name"
        variant="bodyStrong"
        placeholder="Like phone credit"
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        errorMessage={isSubmitted || draft.name !== "" ? errors.name : null}
      />
      <AmountField
        label="Amount"
        currency={draft.currency}
        value={draft.amountText}
        onChangeText={(amountText) => updateDraft({ amountText })}
        errorMessage={isSubmitted || draft.amountText !== "" ? errors.amount : null}
      >
        {!list && <CurrencySelect value={draft.currency} onChange={setCurrency} />}
      </AmountField>
    </RowGroup>
  );
}

export function ScheduleFields({ form }: { form: BillForm }): ReactElement {
  const { draft, updateDraft, bill, errors } = form;
  const today = useToday();
  const pickDate = useDatePicker();
  const isClamped = bill.repeat === "monthly" && bill.dueDay > SHORTEST_MONTH_DAY_COUNT;

  async function changeDueDate(): Promise<void> {
    const dueDate = await pickDate({ title: "Next due", value: draft.dueDate });
    if (dueDate) updateDraft({ dueDate });
  }

  return (
    <VStack gap="md">
      <SegmentedControl
        accessibilityLabel="Repeat"
        options={REPEAT_OPTIONS}
        value={draft.repeat}
        onChange={(repeat) => updateDraft({ repeat })}
      />
      <RowGroup>
        <Row
          icon="calendar"
          label="Next due"
          value={formatRelativeDate(draft.dueDate, today)}
          description={`${formatBillSchedule(bill)}${isClamped ? ", or the last day of a shorter month" : ""}`}
          onPress={changeDueDate}
        />
      </RowGroup>
      <Notice tone="error" message={errors.dueDate} />
    </VStack>
  );
}

export function ListField({ form: { list, updateDraft } }: { form: BillForm }): ReactElement {
  const lists = useActiveLists();
  const pickList = useBillListPicker();

  async function changeList(): Promise<void> {
    const choice = await pickList({
      lists,
      selection: list ?? "none",
      noListDescription: "Just keep track of the date",
    });
    if (choice === "none") updateDraft({ listId: null });
    else if (choice) updateDraft({ listId: choice.id, currency: choice.currency });
  }

  return (
    <RowGroup>
      <Row
        icon="list"
        label="Paid from"
        value={list?.name ?? "No list"}
        description={list ? "Counts in that list’s forecast" : "Doesn’t count in any forecast"}
        onPress={changeList}
      />
    </RowGroup>
  );
}
