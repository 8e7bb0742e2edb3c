import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { Accent, Headline } from "@/components/Headline";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import type { Goal } from "@/domain/schemas/goal";
import type { RootStackScreenProps } from "@/navigation/routes";

import { DeadlineFields, GoalFields } from "./GoalFields";
import { MissingGoalScreen } from "./MissingGoalScreen";
import { useGoalForm } from "./useGoalForm";
import { useGoal } from "./useGoals";

function GoalEditor({ savedGoal }: { savedGoal: Goal | undefined }): ReactElement {
  const form = useGoalForm(savedGoal);

  return (
    <Screen
      title={savedGoal ? "Edit goal" : "New goal"}
      kind="editor"
      footer={<Button label="Save goal" isBusy={form.isSaving} onPress={form.submitForm} />}
    >
      <Headline>
        What are you <Accent>saving for</Accent>?
      </Headline>
      <GoalFields form={form} />
      <DeadlineFields form={form} />
      {savedGoal && (
        <RowGroup>
          <Row icon="trash-2" label="Delete goal" isDestructive onPress={form.confirmDelete} />
        </RowGroup>
      )}
    </Screen>
  );
}

export function GoalEditorScreen({ route }: RootStackScreenProps<"GoalEditor">): ReactElement {
  const goalId = route.params?.goalId;
  // Read once, so that the form stays mounted while a deletion is committed or rolled back.
  const [savedGoal] = useState(useGoal(goalId));
  return goalId && !savedGoal ? <MissingGoalScreen /> : <GoalEditor savedGoal={savedGoal} />;
}
