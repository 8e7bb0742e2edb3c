import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { Accent, Headline } from "@/components/Headline";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { HStack } from "@/components/Stack";
import { useToday } from "@/context/TodayContext";
import { getEarlierDate, getLaterDate } from "@/domain/dates";
import { formatShortDate } from "@/domain/format/dateFormat";
import { formatResetDay, getPeriodLabels } from "@/domain/format/scheduleText";
import { getPendingChange } from "@/domain/listChanges";
import { getResetPreview, type ResetPreview } from "@/domain/resetPreview";
import type { MoneyList } from "@/domain/schemas/list";
import { useListEntries } from "@/hooks/useListEntries";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { useFinishEditing } from "@/navigation/editorNavigation";
import type { RootStackParamList, RootStackScreenProps } from "@/navigation/routes";

import { MovedEntries } from "./MovedEntries";
import { PeriodCard } from "./PeriodCard";
import { ListGate } from "../shared/ListGate";
import { useSaveList } from "../shared/useSaveList";

function AllowanceCountNotice({
  preview,
  currency,
}: {
  preview: ResetPreview;
  currency: string;
}): ReactElement | null {
  const { formatAmount } = useMoneyFormat(currency);
  const difference = preview.allowanceCountDifference;
  if (difference === 0) return null;

  const change = `${difference > 0 ? "more" : "fewer"} ${formatAmount(preview.after.settings.allowanceMinor)}`;
  const subject =
    Math.abs(difference) === 1
      ? `One ${change} allowance is`
      : `${Math.abs(difference)} ${change} allowances are`;
  return <Notice tone="warning" message={`${subject} counted this way.`} />;
}

function ResetPreviewContent({
  list,
  editedList,
  listEditor,
}: { list: MoneyList } & RootStackParamList["ResetPreview"]): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { saveList, isSaving } = useSaveList();
  const finishEditing = useFinishEditing();
  // The comparison stays as it is while the screen closes after a save.
  const [originalList] = useState(list);
  const preview = getResetPreview(originalList, editedList, useListEntries(list.id), today);
  const { before, after } = preview;
  const axis = {
    startDate: getEarlierDate(before.startDate, after.startDate),
    endDate: getLaterDate(before.endDate, after.endDate),
  };

  async function handleSave(): Promise<void> {
    const screenCount = listEditor ? 2 : 1;
    if (await saveList(editedList, listEditor?.isPinned))
      finishEditing(StackActions.pop(screenCount), screenCount);
  }

  return (
    <Screen
      title="Before you save"
      kind="editor"
      footer={
        <HStack gap="sm">
          <Button label="Cancel" variant="secondary" fill onPress={() => navigation.goBack()} />
          <Button label="Save" fill isBusy={isSaving} onPress={handleSave} />
        </HStack>
      }
    >
      {editedList.startDate === originalList.startDate ? (
        <Headline>
          Your {getPeriodLabels(after.settings.interval).noun} would start on{" "}
          <Accent>{formatResetDay(after.settings)}</Accent>.
        </Headline>
      ) : (
        <Headline>
          Your list would start on <Accent>{formatShortDate(editedList.startDate, today)}</Accent>.
        </Headline>
      )}
      <PeriodCard label="Now" summary={before} axis={axis} currency={originalList.currency} />
      <PeriodCard label="After" summary={after} axis={axis} currency={editedList.currency} />
      <AllowanceCountNotice preview={preview} currency={editedList.currency} />
      {getPendingChange(originalList, today) && (
        <Notice tone="warning" message="This replaces the change that was coming up." />
      )}
      <MovedEntries preview={preview} currency={list.currency} />
    </Screen>
  );
}

export function ResetPreviewScreen({
  route: { params },
}: RootStackScreenProps<"ResetPreview">): ReactElement {
  return (
    <ListGate listId={params.editedList.id}>
      {(list) => <ResetPreviewContent list={list} {...params} />}
    </ListGate>
  );
}
