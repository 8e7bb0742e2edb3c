import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { BalanceText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Cover } from "@/components/Cover";
import { ProgressBar } from "@/components/ProgressBar";
import { HStack, VStack } from "@/components/Stack";
import { RADIUS, SPACING } from "@/constants/layout";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";
import { useToday } from "@/context/TodayContext";
import { getSummaryText } from "@/domain/format/summaryText";
import { getListStatus, getRemainingRatio } from "@/domain/ledger";
import type { MoneyList } from "@/domain/schemas/list";
import { useActiveLists } from "@/hooks/useLists";
import { useListSummary } from "@/hooks/useListSummary";
import { buildQuoteDay } from "@/widgets/buildSnapshot";

import { ThemeGradient } from "../shared/ThemeGradient";

function ListSample({ list }: { list: MoneyList }): ReactElement {
  const summary = useListSummary(list);
  const { timeLeft } = getSummaryText(summary, list.currency, useToday(), useLocale());

  return (
    <Card style={styles.listCard}>
      <HStack gap="sm">
        <Cover source={list} height={28} />
        <AppText variant="captionStrong" numberOfLines={1} maxScale={1} style={styles.name}>
          {list.name}
        </AppText>
      </HStack>
      <VStack gap="xs">
        <BalanceText variant="hero" amountMinor={summary.remainingMinor} currency={list.currency} />
        <ProgressBar fillRatio={getRemainingRatio(summary)} />
        <AppText variant="caption" color="textSecondary" maxScale={1}>
          {timeLeft}
        </AppText>
      </VStack>
    </Card>
  );
}

function QuoteSample(): ReactElement {
  const { text, attribution } = buildQuoteDay(useToday());

  return (
    <Card style={styles.quoteCard}>
      <AppText variant="label" color="accent" maxScale={1}>
        Today’s quote
      </AppText>
      <AppText variant="titleItalic" maxScale={1}>
        {text}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxScale={1}>
        {attribution}
      </AppText>
    </Card>
  );
}

/** Shows the first running list as a widget, or today’s quote if there is none. */
export function WidgetSample(): ReactElement {
  const theme = useTheme();
  const today = useToday();
  const list = useActiveLists().find((candidate) => getListStatus(candidate, today) === "active");

  return (
    <ThemeGradient theme={theme} style={styles.wallpaper}>
      {list ? <ListSample list={list} /> : <QuoteSample />}
    </ThemeGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: "center", padding: SPACING.xl, borderRadius: RADIUS.card },
  listCard: { width: 164, height: 164, justifyContent: "space-between" },
  quoteCard: { alignSelf: "stretch" },
  name: { flexShrink: 1 },
});
