import type { ReactElement } from "react";

import { AddTile } from "@/components/AddTile";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Accent, Headline } from "@/components/Headline";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useLocale } from "@/context/DeviceSettingsContext";
import { formatAmount } from "@/domain/format/moneyFormat";
import type { TabScreenProps } from "@/navigation/routes";

import { GoalCard } from "./GoalCard";
import { useGoalOverview } from "./useGoals";

function SavedHeadline({
  savedByCurrency,
}: {
  savedByCurrency: Map<string, number>;
}): ReactElement {
  const locale = useLocale();
  const totalTexts = [...savedByCurrency]
    .filter(([, savedMinor]) => savedMinor > 0)
    .map(([currency, savedMinor]) => formatAmount(savedMinor, currency, locale));

  return totalTexts.length === 0 ? (
    <Headline>
      It starts with <Accent>one coin</Accent>.
    </Headline>
  ) : (
    <Headline>
      <Accent>{totalTexts.join(" and ")}</Accent> put aside so far.
    </Headline>
  );
}

export function GoalsScreen({ navigation }: TabScreenProps<"Goals">): ReactElement {
  const { goals, savedByCurrency } = useGoalOverview();
  const addGoal = (): void => navigation.navigate("GoalEditor");

  return (
    <Screen title="Goals" kind="tab">
      {goals.length === 0 ? (
        <EmptyState
          gradientName="green"
          title={
            <>
              Saving for <Accent>something</Accent>?
            </>
          }
          message="Give it a name and a price, then watch it get closer. Goals never change your lists."
        >
          <Button label="Add a goal" icon="plus" onPress={addGoal} />
        </EmptyState>
      ) : (
        <>
          <SavedHeadline savedByCurrency={savedByCurrency} />
          {goals.map(({ goal, progress }) => (
            <GoalCard key={goal.id} goal={goal} progress={progress} />
          ))}
          <AddTile label="Add a goal" onPress={addGoal} />
          <Notice tone="info" message="Money in a goal never changes your lists." />
        </>
      )}
    </Screen>
  );
}
