import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { EntryList } from "@/components/EntryList";
import { Accent } from "@/components/Headline";
import { IconButton } from "@/components/IconButton";
import { MascotRemark } from "@/components/MascotRemark";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { HStack, VStack } from "@/components/Stack";
import { useToday } from "@/context/TodayContext";
import { formatDateRange, formatShortDate } from "@/domain/format/dateFormat";
import { getPeriodLabels } from "@/domain/format/scheduleText";
import type { MoneyList } from "@/domain/schemas/list";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import type { RootStackScreenProps } from "@/navigation/routes";

import { BalanceCard } from "./BalanceCard";
import { ListActions } from "./ListActions";
import { PartBars } from "./PartBars";
import { usePeriodBrowser, type PeriodBrowser } from "./usePeriodBrowser";
import { AllowancePauseNotice } from "../shared/AllowancePauseNotice";
import { ListEntryRow } from "../shared/ListEntryRow";
import { ListGate } from "../shared/ListGate";

function PeriodOverview({
  list,
  browser,
}: {
  list: MoneyList;
  browser: PeriodBrowser;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { formatAmount } = useMoneyFormat(list.currency);
  const { summary, period, periodEntries, isCurrent, hasLaterEntries } = browser;
  const isOngoing = isCurrent && summary.status === "active";
  const periodName = isOngoing
    ? getPeriodLabels(period.settings.interval).current
    : formatDateRange(period, today);

  return (
    <>
      {list.archivedDate && (
        <Notice
          tone="info"
          message={`Archived on ${formatShortDate(list.archivedDate, today)}. Unarchive it to make changes.`}
        />
      )}
      {isCurrent && hasLaterEntries && (
        <Notice
          tone="info"
          message="You have entries dated after this period. The right arrow shows them."
        />
      )}
      <AllowancePauseNotice list={list} />
      <ListActions list={list} />
      <PartBars period={period} periodEntries={periodEntries} currency={list.currency} />
      {list.coverageNote !== "" && (
        <Notice tone="info" message={`It has to cover: ${list.coverageNote}`} />
      )}
      <HStack wrap justify="space-between">
        <AppText variant="title">
          <Accent>{formatAmount(period.spentMinor)}</Accent> spent {periodName}
        </AppText>
        {isOngoing && (
          <Chip
            label="Match my wallet"
            onPress={() => navigation.navigate("MatchWallet", { listId: list.id })}
          />
        )}
      </HStack>
    </>
  );
}

function getEmptyMessage({ summary, isCurrent }: PeriodBrowser): string {
  if (summary.status === "notStarted")
    return "Nothing to do yet. To start sooner, tap the pencil and change the date.";
  if (summary.status === "archived" || !isCurrent) return "Nothing was written down on these days.";
  return `Nothing written down ${getPeriodLabels(summary.settings.interval).current}. Tap Add entry when you spend.`;
}

function ListDetail({ list }: { list: MoneyList }): ReactElement {
  const navigation = useNavigation();
  const browser = usePeriodBrowser(list);

  return (
    <Screen
      title={list.name}
      isScrollable={false}
      headerActions={
        !list.archived && (
          <IconButton
            icon="edit-2"
            accessibilityLabel="Edit list"
            onPress={() => navigation.navigate("ListEditor", { listId: list.id })}
          />
        )
      }
    >
      <EntryList
        entries={browser.periodEntries}
        renderRow={(entry) => <ListEntryRow entry={entry} list={list} />}
        header={
          <VStack gap="lg">
            <BalanceCard list={list} browser={browser} />
            {browser.summary.status !== "notStarted" && (
              <PeriodOverview list={list} browser={browser} />
            )}
          </VStack>
        }
        emptyState={<MascotRemark>{getEmptyMessage(browser)}</MascotRemark>}
      />
    </Screen>
  );
}

export function ListDetailScreen({ route }: RootStackScreenProps<"ListDetail">): ReactElement {
  return (
    <ListGate listId={route.params.listId}>
      {(list) => <ListDetail key={list.id} list={list} />}
    </ListGate>
  );
}
