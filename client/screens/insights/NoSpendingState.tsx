import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Accent } from "@/components/Headline";
import { isSpending } from "@/domain/spending";

import type { ReportState } from "../shared/useSpendingReport";

export function NoSpendingState({ context, selectRange }: ReportState): ReactElement {
  const navigation = useNavigation();
  const { list, entries } = context;

  if (entries.some(isSpending)) {
    return (
      <EmptyState
        title={
          <>
            A <Accent>quiet stretch</Accent>.
          </>
        }
        message="This list’s purchases are on other dates."
        gradientName="green"
      >
        <Button label="Show all time" onPress={() => selectRange("all")} />
      </EmptyState>
    );
  }
  if (list.archived) {
    return (
      <EmptyState
        title={
          <>
            No charts <Accent>for this one</Accent>.
          </>
        }
        message="This list was archived with no purchases."
        gradientName="green"
      />
    );
  }
  return (
    <EmptyState
      title={
        <>
          Your charts <Accent>start here</Accent>.
        </>
      }
      message="Write down a purchase and you’ll see when and where your money goes."
      gradientName="green"
    >
      <Button
        label="Add a purchase"
        icon="plus"
        onPress={() => navigation.navigate("EntryEditor", { listId: list.id })}
      />
    </EmptyState>
  );
}
