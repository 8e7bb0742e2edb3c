import type { ReactElement, ReactNode } from "react";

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

interface HomeLayoutProps {
  onCreateList: () => void;
  children: ReactNode;
}

function EmptyHome({ onCreateList, children }: HomeLayoutProps): ReactElement {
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
      {children}
    </ScreenBody>
  );
}

function HomeWithLists({
  lists,
  onCreateList,
  children,
}: HomeLayoutProps & { lists: MoneyList[] }): ReactElement {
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
      {children}
      <ArchivedLists />
    </ScreenBody>
  );
}

export function HomeScreen({ navigation }: TabScreenProps<"Home">): ReactElement {
  const lists = useActiveLists();
  const Layout = lists.length > 0 ? HomeWithLists : EmptyHome;

  return (
    <Layout lists={lists} onCreateList={() => navigation.navigate("ListEditor")}>
      <HomeMenu />
      <DailyQuote />
    </Layout>
  );
}
