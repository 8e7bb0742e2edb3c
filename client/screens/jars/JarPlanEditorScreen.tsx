import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { Accent, Headline } from "@/components/Headline";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { ToggleRow } from "@/components/ToggleRow";
import type { ActiveJarPlan } from "@/domain/jarPlans";
import type { MoneyList } from "@/domain/schemas/list";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import type { RootStackScreenProps } from "@/navigation/routes";

import { ClosingTransfers, SettlementJarPicker } from "./ClosingTransfers";
import { JarFields } from "./JarFields";
import { PlanControl } from "./PlanControl";
import { useJarPlanForm, type JarPlanForm } from "./useJarPlanForm";
import { ActiveListGate } from "../shared/ActiveListGate";

function CarryOverOffer({ form }: { form: JarPlanForm }): ReactElement {
  const { list, draft, updateDraft, preview } = form;
  const { formatBalance } = useMoneyFormat(list.currency);
  const balanceText = preview
    ? ` Your list will be at ${formatBalance(preview.remainingMinor)}.`
    : "";

  return (
    <RowGroup>
      <ToggleRow
        label="Keep what’s left over"
        description={
          draft.enablesCarryOver
            ? `Your jars will keep what’s left in them.${balanceText}`
            : "It’s off for this list, so your jars start fresh with each allowance."
        }
        value={draft.enablesCarryOver}
        onChange={(enablesCarryOver) => updateDraft({ enablesCarryOver })}
      />
    </RowGroup>
  );
}

/** Rendered in the footer, so that the sum check stays visible above the keyboard. */
function ValidationNotice({ form }: { form: JarPlanForm }): ReactElement {
  if (form.percentError) return <Notice tone="error" message={form.percentError} />;
  if (!form.canSave) return <Notice tone="info" message="Check the jar names to save." />;
  return <Notice tone="success" message="That adds up to 100%." />;
}

function JarPlanEditor({ list, plan }: { list: MoneyList; plan: ActiveJarPlan }): ReactElement {
  const form = useJarPlanForm(list, plan);

  return (
    <Screen
      title="Jar plan"
      kind="editor"
      footer={
        <>
          <ValidationNotice form={form} />
          <Button
            label="Save jars"
            disabled={!form.canSave}
            isBusy={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Headline>
        How will you <Accent>share it</Accent>?
      </Headline>
      <PlanControl value={form.draft.plan} onChange={form.selectPlan} />
      {(!list.carryOver || form.draft.enablesCarryOver) && <CarryOverOffer form={form} />}
      <SettlementJarPicker form={form} />
      <RowGroup>
        {form.names.map((_, jarIndex) => (
          <JarFields key={jarIndex} form={form} jarIndex={jarIndex} />
        ))}
      </RowGroup>
      <ClosingTransfers form={form} />
      {list.jarPlan !== "none" && (
        <>
          <Notice
            tone="info"
            message="New shares start with your latest allowance. Earlier ones stay as they were."
          />
          <RowGroup>
            <Row icon="power" label="Turn jars off" trailing={null} onPress={form.confirmDisable} />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}

export function JarPlanEditorScreen({
  route: { params },
}: RootStackScreenProps<"JarPlanEditor">): ReactElement {
  return (
    <ActiveListGate listId={params.listId}>
      {(list) => <JarPlanEditor key={list.id} list={list} plan={params.plan} />}
    </ActiveListGate>
  );
}
