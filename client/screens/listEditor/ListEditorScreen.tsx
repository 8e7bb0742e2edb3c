import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { Accent, Headline } from "@/components/Headline";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { VStack } from "@/components/Stack";
import type { ListErrors } from "@/domain/forms/listDraft";
import type { MoneyList } from "@/domain/schemas/list";
import type { RootStackScreenProps } from "@/navigation/routes";

import { BasicFields } from "./BasicFields";
import { OptionFields } from "./OptionFields";
import { PendingChangeCard } from "./PendingChangeCard";
import { ScheduleFields } from "./ScheduleFields";
import { SplitFields } from "./SplitFields";
import { useListForm, type ListForm } from "./useListForm";
import { AllowancePauseNotice } from "../shared/AllowancePauseNotice";
import { ListGate } from "../shared/ListGate";
import { useListActions } from "../shared/useListActions";

type FieldKey = Exclude<keyof ListErrors, "split">;

const FIELD_NAMES: Record<FieldKey, string> = {
  name: "the name",
  allowance: "the allowance",
  customDays: "the number of days",
  startDate: "the start date",
  coverageNote: "what it has to cover",
};

/** Shows in the footer what blocks saving, because a field can be scrolled out of view. */
function ValidationNotice({
  form: { errors, isSubmitted },
}: {
  form: ListForm;
}): ReactElement | null {
  const field = (Object.keys(FIELD_NAMES) as FieldKey[]).find((key) => errors[key]);

  if (errors.split)
    return (
      <VStack gap="xs">
        <SectionLabel>Check the split</SectionLabel>
        <Notice tone="error" message={errors.split} />
      </VStack>
    );
  if (!field || !isSubmitted) return null;
  return <Notice tone="info" message={`Check ${FIELD_NAMES[field]} to save.`} />;
}

function RemovalActions({ list }: { list: MoneyList }): ReactElement {
  const { confirmArchive, confirmDelete } = useListActions(list);

  return (
    <RowGroup>
      <Row icon="archive" label="Archive list" trailing={null} onPress={confirmArchive} />
      <Row icon="trash-2" label="Delete list" isDestructive onPress={confirmDelete} />
    </RowGroup>
  );
}

function ListEditor({ list }: { list?: MoneyList }): ReactElement {
  const form = useListForm(list);

  return (
    <Screen
      title={list ? "Edit list" : "New list"}
      kind="editor"
      footer={
        <>
          <ValidationNotice form={form} />
          <Button
            label="Save list"
            disabled={form.errors.split !== null}
            isBusy={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Headline>
        What do you <Accent>get</Accent>, and when?
      </Headline>
      {list && <AllowancePauseNotice list={list} />}
      {list && <PendingChangeCard list={list} edit={form.edit} />}
      <BasicFields form={form} />
      <ScheduleFields form={form} />
      <OptionFields form={form} />
      <SplitFields form={form} />
      {list && <RemovalActions list={list} />}
    </Screen>
  );
}

export function ListEditorScreen({ route }: RootStackScreenProps<"ListEditor">): ReactElement {
  if (!route.params) return <ListEditor />;
  return <ListGate listId={route.params.listId}>{(list) => <ListEditor list={list} />}</ListGate>;
}
