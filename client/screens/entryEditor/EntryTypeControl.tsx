import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { SegmentedControl } from "@/components/SegmentedControl";
import { formatShortDate } from "@/domain/format/dateFormat";
import { ENTRY_TYPE_LABELS } from "@/domain/format/entryText";
import { ENTRY_TYPES } from "@/domain/schemas/entry";

import type { EntryForm } from "./useEntryForm";

/** An adjustment and a bill payment have a fixed type, so they show an explanation instead. */
export function EntryTypeControl({ form }: { form: EntryForm }): ReactElement {
  const { list, baseEntry, draft, updateDraft, today } = form;

  if (baseEntry.isAdjustment)
    return (
      <Notice
        tone="info"
        message="A wallet match changes what’s left, and never counts as spending."
      />
    );
  if (baseEntry.billDueDate)
    return (
      <Notice
        tone="info"
        message={`For the bill due on ${formatShortDate(baseEntry.billDueDate, today)}.`}
      />
    );

  const canTransfer = list.jarPlan !== "none" || baseEntry.type === "transfer";
  const types = ENTRY_TYPES.filter((type) => type !== "transfer" || canTransfer);
  return (
    <SegmentedControl
      accessibilityLabel="Entry type"
      options={types.map((value) => ({ value, label: ENTRY_TYPE_LABELS[value] }))}
      value={draft.type}
      onChange={(type) => updateDraft({ type })}
    />
  );
}
