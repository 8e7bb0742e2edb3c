import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { MissingRecordState } from "@/components/MissingRecordState";
import { Screen } from "@/components/Screen";
import type { MoneyList } from "@/domain/schemas/list";
import { useList } from "@/hooks/useLists";

export interface ListGateProps {
  listId: string;
  children: (list: MoneyList) => ReactElement;
}

/** Renders `children` with the list, or an explanation if it was deleted while the screen was open. */
export function ListGate({ listId, children }: ListGateProps): ReactElement {
  const navigation = useNavigation();
  const list = useList(listId);

  if (list) return children(list);
  return (
    <Screen title="List removed">
      <MissingRecordState
        recordName="list"
        buttonLabel="Back to Home"
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    </Screen>
  );
}
