import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Chip, ChipGroup } from "@/components/Chip";
import { useConfirm } from "@/components/ConfirmDialog";
import { DateChip } from "@/components/DateChip";
import { Notice } from "@/components/Notice";
import { VStack } from "@/components/Stack";
import { getLaterDate, type IsoDate } from "@/domain/dates";
import { formatShortDate } from "@/domain/format/dateFormat";
import { isPurchaseOrTopUp } from "@/domain/forms/entryDraft";
import { getPlanPercents } from "@/domain/jars";
import { PART_LABELS } from "@/domain/parts";
import { PARTS } from "@/domain/schemas/entry";

import { JarChip } from "./JarChip";
import type { EntryForm } from "./useEntryForm";

function EntryDateChip({ form }: { form: EntryForm }): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { list, baseEntry, draft, updateDraft, today } = form;

  async function offerEarlierStart(startDate: IsoDate): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Start the list earlier?",
      message: `This list starts on ${formatShortDate(list.startDate, today)}. To add something on ${formatShortDate(startDate, today)}, it needs to start by then.`,
      confirmLabel: "See what changes",
    });
    if (isConfirmed) navigation.navigate("ResetPreview", { editedList: { ...list, startDate } });
  }

  async function handleChange(date: IsoDate): Promise<void> {
    updateDraft({ date });
    if (date < list.startDate && list.settingsHistory.length === 0) await offerEarlierStart(date);
  }

  return (
    <DateChip
      value={draft.date}
      maximumDate={getLaterDate(today, baseEntry.date)}
      onChange={handleChange}
    />
  );
}

/** The part, date and jar controls. */
export function DetailChips({ form }: { form: EntryForm }): ReactElement {
  const { list, draft, updateDraft, errors } = form;
  const isAssignable = isPurchaseOrTopUp(draft) && !form.baseEntry.isAdjustment;

  return (
    <VStack>
      {isAssignable && (
        <ChipGroup>
          {PARTS.map((part) => (
            <Chip
              key={part}
              label={PART_LABELS[part]}
              isSelected={draft.part === part}
              onPress={() => updateDraft({ part: draft.part === part ? null : part })}
            />
          ))}
        </ChipGroup>
      )}
      <ChipGroup>
        <EntryDateChip form={form} />
        {isAssignable && getPlanPercents(list, form.jars, draft.date) && (
          <JarChip form={form} field={draft.type === "purchase" ? "purchaseJarId" : "topUpJarId"} />
        )}
      </ChipGroup>
      <Notice tone="error" message={errors.date} />
    </VStack>
  );
}
