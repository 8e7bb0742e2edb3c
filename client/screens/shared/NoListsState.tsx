import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Accent } from "@/components/Headline";

/** The empty state of a screen that needs a list. `message` says what the screen will show. */
export function NoListsState({ message }: { message: string }): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      title={
        <>
          It starts with <Accent>a list</Accent>.
        </>
      }
      message={message}
    >
      <Button label="Create a list" icon="plus" onPress={() => navigation.navigate("ListEditor")} />
    </EmptyState>
  );
}
