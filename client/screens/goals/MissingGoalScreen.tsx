import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";

export function MissingGoalScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen title="Goal removed">
      <EmptyState title="This goal is gone." message="It was deleted, or replaced by a backup.">
        <Button
          label="Back to Goals"
          onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Goals" }))}
        />
      </EmptyState>
    </Screen>
  );
}
