import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Keypad } from "@/components/Keypad";
import { Screen } from "@/components/Screen";
import { getKindLabel } from "@/domain/format/entryText";
import type { EntryPreset } from "@/domain/forms/entryDraft";
import type { Entry } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";
import { useAmountTextUpdater } from "@/hooks/useAmountTextUpdater";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useListEntries } from "@/hooks/useListEntries";
import type { RootStackParamList, RootStackScreenProps } from "@/navigation/routes";

import { DetailChips } from "./DetailChips";
import { EntryAmount } from "./EntryAmount";
import { EntryTypeControl } from "./EntryTypeControl";
import { NoteField } from "./NoteField";
import { RecentPurchaseChips } from "./RecentPurchaseChips";
import { TransferJars } from "./TransferJars";
import { useEntryForm } from "./useEntryForm";
import { ActiveListGate } from "../shared/ActiveListGate";
import { MissingRecordScreen } from "../shared/MissingRecordScreen";

interface EntryEditorProps {
  list: MoneyList;
  savedEntry: Entry | undefined;
  preset?: EntryPreset;
}

function EntryEditor({ list, savedEntry, preset }: EntryEditorProps): ReactElement {
  const form = useEntryForm(list, savedEntry, preset);
  const { draft, updateDraft, baseEntry, isNew } = form;
  const isShortWindow = useIsShortWindow();
  const hasAmount = draft.type !== "note";
  const updateAmountText = useAmountTextUpdater(updateDraft);

  return (
    <Screen
      title={list.name}
      kind="editor"
      gap={isShortWindow ? "xs" : "sm"}
      headerActions={
        !isNew && (
          <IconButton
            icon="trash-2"
            accessibilityLabel="Delete entry"
            onPress={form.confirmDelete}
          />
        )
      }
      footer={
        <>
          {hasAmount && <Keypad currency={list.currency} onChangeText={updateAmountText} />}
          <Button
            label={`Save ${getKindLabel({ ...baseEntry, type: draft.type }).toLowerCase()}`}
            isBusy={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <EntryTypeControl form={form} />
      {hasAmount && <EntryAmount form={form} />}
      {isNew && draft.type === "purchase" && baseEntry.amountMinor === 0 && (
        <RecentPurchaseChips form={form} />
      )}
      {draft.type === "transfer" && <TransferJars form={form} />}
      <NoteField form={form} />
      <DetailChips form={form} />
    </Screen>
  );
}

function EntryLoader({
  list,
  entryId,
  preset,
}: { list: MoneyList } & RootStackParamList["EntryEditor"]): ReactElement {
  const entries = useListEntries(list.id);
  // Read once, so that the form stays mounted while a deletion is committed or rolled back.
  const [savedEntry] = useState(() =>
    entryId ? entries.findLast(({ id }) => id === entryId) : undefined,
  );

  if (entryId && !savedEntry) {
    return <MissingRecordScreen title={list.name} kind="editor" recordName="entry" />;
  }
  return <EntryEditor list={list} savedEntry={savedEntry} preset={preset} />;
}

export function EntryEditorScreen({
  route: { params },
}: RootStackScreenProps<"EntryEditor">): ReactElement {
  return (
    <ActiveListGate listId={params.listId}>
      {(list) => <EntryLoader key={list.id} list={list} {...params} />}
    </ActiveListGate>
  );
}
