import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Accent, Headline } from "@/components/Headline";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { HStack } from "@/components/Stack";
import type { ActiveJarPlan } from "@/domain/jarPlans";
import type { EntryType } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import type { RootStackScreenProps } from "@/navigation/routes";

import { JarGrid } from "./JarGrid";
import { JarPercentList } from "./JarPercentList";
import { JarsIntro } from "./JarsIntro";
import { PlanControl } from "./PlanControl";
import { RecentJarEntries } from "./RecentJarEntries";
import { useJarOverview } from "./useJarOverview";
import { ListGate } from "../shared/ListGate";

function JarActions({ list }: { list: MoneyList }): ReactElement {
  const navigation = useNavigation();
  const addEntry = (type: EntryType): void =>
    navigation.navigate("EntryEditor", { listId: list.id, preset: { type } });

  if (list.archived)
    return <Notice tone="info" message="This list is archived. Unarchive it to change its jars." />;
  return (
    <>
      <HStack wrap gap="sm">
        <Button label="Move money" icon="repeat" fill onPress={() => addEntry("transfer")} />
        <Button label="Share a top-up" variant="secondary" fill onPress={() => addEntry("topup")} />
      </HStack>
      {!list.carryOver && (
        <Notice
          tone="info"
          message="This list doesn’t keep what’s left over, so your jars start fresh with each allowance."
        />
      )}
    </>
  );
}

function JarOverview({ list, plan }: { list: MoneyList; plan: ActiveJarPlan }): ReactElement {
  const navigation = useNavigation();
  const { summary, jars, recentEntries } = useJarOverview(list);
  const { formatBalance } = useMoneyFormat(list.currency);
  const editPlan = (selectedPlan: ActiveJarPlan): void =>
    navigation.navigate("JarPlanEditor", { listId: list.id, plan: selectedPlan });

  return (
    <Screen
      title={`Jars · ${list.name}`}
      headerActions={
        !list.archived && (
          <IconButton
            icon="sliders"
            accessibilityLabel="Edit jars"
            onPress={() => editPlan(plan)}
          />
        )
      }
    >
      <Headline>
        {summary.remainingMinor < 0 ? "You’re" : "The same"}{" "}
        <Accent>{formatBalance(summary.remainingMinor)}</Accent>, in&nbsp;{jars.length}&nbsp;jars.
      </Headline>
      {!list.archived && <PlanControl value={plan} onChange={editPlan} />}
      <JarGrid jars={jars} currency={list.currency} />
      <JarActions list={list} />
      <JarPercentList
        jars={jars}
        currency={list.currency}
        schedule={summary.settings}
        onEdit={list.archived ? undefined : () => editPlan(plan)}
      />
      {recentEntries.length > 0 && <RecentJarEntries list={list} entries={recentEntries} />}
    </Screen>
  );
}

export function JarsScreen({ route }: RootStackScreenProps<"Jars">): ReactElement {
  return (
    <ListGate listId={route.params.listId}>
      {(list) =>
        list.jarPlan === "none" ? (
          <Screen title={`Jars · ${list.name}`}>
            <JarsIntro listId={list.id} />
          </Screen>
        ) : (
          <JarOverview list={list} plan={list.jarPlan} />
        )
      }
    </ListGate>
  );
}
