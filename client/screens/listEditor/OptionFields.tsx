import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { TextField } from "@/components/Field";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { ToggleRow } from "@/components/ToggleRow";
import { useDatePicker } from "@/components/useDatePicker";
import { useToday } from "@/context/TodayContext";
import { addYears } from "@/domain/dates";
import { formatRelativeDate } from "@/domain/format/dateFormat";

import type { ListForm } from "./useListForm";

export function OptionFields({ form }: { form: ListForm }): ReactElement {
  const today = useToday();
  const pickDate = useDatePicker();
  const { draft, updateDraft, errors, savedList, canPin } = form;
  const isStartDateFixed = Boolean(savedList?.settingsHistory.length);

  async function pickStartDate(): Promise<void> {
    const startDate = await pickDate({
      title: "Start date",
      value: draft.startDate,
      maximumDate: addYears(today, 1),
    });
    if (startDate) updateDraft({ startDate });
  }

  return (
    <>
      <Notice tone="error" message={errors.startDate} />
      <RowGroup>
        <Row
          label={draft.startDate < today ? "Started" : "Starts"}
          value={formatRelativeDate(draft.startDate, today)}
          description={
            isStartDateFixed ? "Fixed once a list has earlier or upcoming changes." : undefined
          }
          onPress={isStartDateFixed ? undefined : pickStartDate}
        />
        <ToggleRow
          label="Keep what’s left over"
          value={draft.carryOver}
          onChange={(carryOver) => updateDraft({ carryOver })}
        />
        {canPin && (
          <ToggleRow
            label="Always first on Home"
            value={draft.isPinned}
            onChange={(isPinned) => updateDraft({ isPinned })}
          />
        )}
        <TextField
          label="It has to cover"
          placeholder="Bus, lunch, phone…"
          value={draft.coverageNote}
          onChangeText={(coverageNote) => updateDraft({ coverageNote })}
          errorMessage={errors.coverageNote}
        />
      </RowGroup>
    </>
  );
}
