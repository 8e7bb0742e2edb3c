import type { ReactElement } from "react";

import { AddTile } from "@/components/AddTile";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Accent, Headline } from "@/components/Headline";
import { ScreenBody } from "@/components/ScreenBody";
import { VStack } from "@/components/Stack";
import { getRemainingRatio } from "@/domain/ledger";
import type { MoneyList } from "@/domain/schemas/list";
import { useActiveLists } from "@/hooks/useLists";
import { useListSummary } from "@/hooks/useListSummary";
import type { TabScreenProps } from "@/navigation/routes";

import { ArchivedLists } from "./ArchivedLists";
import { DailyQuote } from "./DailyQuote";
import { FirstListCard } from "./FirstListCard";
import { HomeBanner } from "./HomeBanner";
import { HomeHeadline } from "./HomeHeadline";
import { HomeMenu } from "./HomeMenu";
import { ListCard } from "./ListCard";

interface HomeProps {
  onCreateList: () => void;
}

function EmptyHome({ onCreateList }: HomeProps): ReactElement {
  return (
    <ScreenBody hasTabBar banner={<HomeBanner fillRatio={0} isEmpty />}>
      <VStack gap="sm">
        <Headline align="center">
          An empty jar is <Accent>a good start</Accent>.
        </Headline>
        <AppText color="textSecondary" align="center">
          Add what you get and when you get it, and see what’s left to spend each day.
        </AppText>
      </VStack>
      <Button label="Create a list" icon="plus" onPress={onCreateList} />
      <ArchivedLists />
      <HomeMenu />
      <DailyQuote />
    </ScreenBody>
  );
}

function HomeWithLists({ lists, onCreateList }: HomeProps & { lists: MoneyList[] }): ReactElement {
  const [firstList, ...otherLists] = lists;
  const summary = useListSummary(firstList);

  return (
    <ScreenBody hasTabBar banner={<HomeBanner fillRatio={getRemainingRatio(summary)} />}>
      <HomeHeadline list={firstList} summary={summary} />
      <FirstListCard list={firstList} summary={summary} />
      {otherLists.map((list) => (
        <ListCard key={list.id} list={list} />
      ))}
      <AddTile label="Start another list" onPress={onCreateList} />
      <HomeMenu />
      <DailyQuote />
      <ArchivedLists />
    </ScreenBody>
  );
}

export function HomeScreen({ navigation }: TabScreenProps<"Home">): ReactElement {
  const lists = useActiveLists();
  const openListEditor = (): void => navigation.navigate("ListEditor");

  if (lists.length === 0) return <EmptyHome onCreateList={openListEditor} />;
  return <HomeWithLists lists={lists} onCreateList={openListEditor} />;
}
