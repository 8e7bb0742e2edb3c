import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { MissingRecordState } from "@/components/MissingRecordState";
import { Screen } from "@/components/Screen";

export function MissingGoalScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen title="Goal removed">
      <MissingRecordState
        recordName="goal"
        buttonLabel="Back to Goals"
        onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Goals" }))}
      />
    </Screen>
  );
}
