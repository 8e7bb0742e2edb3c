import { useCallback, type ReactElement } from "react";

import { AmountField } from "@/components/AmountField";
import { RowGroup } from "@/components/Card";
import { CoverPicker } from "@/components/CoverPicker";
import { CurrencySelect } from "@/components/CurrencySelect";
import { TextField } from "@/components/Field";
import { MascotRemark } from "@/components/MascotRemark";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { useDatePicker } from "@/components/useDatePicker";
import { useToday } from "@/context/TodayContext";
import { addDays } from "@/domain/dates";
import { formatMediumDate } from "@/domain/format/dateFormat";

import type { GoalForm } from "./useGoalForm";

const SUGGESTED_DAY_COUNT = 56;

const FIXED_CURRENCY_MESSAGE = "A goal keeps its currency once you’ve added money.";

export function GoalFields({ form }: { form: GoalForm }): ReactElement {
  const { draft, updateDraft, errors, isSubmitted, isCurrencyFixed } = form;
  const setCover = useCallback((coverRef: string) => updateDraft({ coverRef }), [updateDraft]);
  const setCurrency = useCallback((currency: string) => updateDraft({ currency }), [updateDraft]);

  return (
    <>
      <CoverPicker value={draft.coverRef} onChange={setCover} />
      <RowGroup>
        <TextField
          label="Name"
          variant="bodyStrong"
          placeholder="Headphones, a trip…"
          value={draft.name}
          onChangeText={(name) => updateDraft({ name })}
          errorMessage={isSubmitted || draft.name !== "" ? errors.name : null}
        />
        <AmountField
          label="Target"
          currency={draft.currency}
          value={draft.targetText}
          onChangeText={(targetText) => updateDraft({ targetText })}
          errorMessage={isSubmitted || draft.targetText !== "" ? errors.target : null}
        >
          <CurrencySelect
            value={draft.currency}
            onChange={setCurrency}
            fixedMessage={isCurrencyFixed ? FIXED_CURRENCY_MESSAGE : undefined}
          />
        </AmountField>
      </RowGroup>
    </>
  );
}

export function DeadlineFields({ form }: { form: GoalForm }): ReactElement {
  const today = useToday();
  const pickDate = useDatePicker();
  const { updateDraft, errors, deadlinePreview } = form;
  const { deadline } = form.draft;

  async function pickDeadline(): Promise<void> {
    const date = await pickDate({
      title: "When do you want it?",
      value:
        deadline !== null && deadline >= today ? deadline : addDays(today, SUGGESTED_DAY_COUNT),
      minimumDate: today,
    });
    if (date) updateDraft({ deadline: date });
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="calendar"
          label="Deadline"
          value={deadline ? formatMediumDate(deadline, today) : "None"}
          onPress={pickDeadline}
        />
        {deadline !== null && (
          <Row
            icon="x"
            label="Remove deadline"
            trailing={null}
            onPress={() => updateDraft({ deadline: null })}
          />
        )}
      </RowGroup>
      <Notice tone="error" message={errors.deadline} />
      {deadlinePreview !== null && <MascotRemark>{deadlinePreview}.</MascotRemark>}
    </>
  );
}
