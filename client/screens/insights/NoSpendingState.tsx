import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { isSpending } from "@/domain/spending";

import type { ReportState } from "../shared/useSpendingReport";

export function NoSpendingState({ context, selectRange }: ReportState): ReactElement {
  const navigation = useNavigation();
  const { list, entries } = context;

  if (entries.some(isSpending)) {
    return (
      <EmptyState
        title="A quiet stretch."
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
        title="Nothing to chart."
        message="This list was archived with no purchases."
        gradientName="green"
      />
    );
  }
  return (
    <EmptyState
      title="Your charts start here."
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
