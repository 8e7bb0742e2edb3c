import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Accent, Headline } from "@/components/Headline";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { VStack } from "@/components/Stack";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { getArchivedQuotes } from "@/content/quoteArchive";
import { getDailyQuote } from "@/content/quotes";
import { useToday } from "@/context/TodayContext";

import { ArchivedQuoteCard, DailyQuoteCard } from "./QuoteCards";

export function QuotesScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const dailyQuote = getDailyQuote(useToday());
  const archivedQuotes = useMemo(() => getArchivedQuotes(dailyQuote), [dailyQuote]);

  return (
    <Screen title="Quotes" isScrollable={false}>
      <FlashList
        data={archivedQuotes}
        keyExtractor={(quote) => quote.id}
        renderItem={({ item }) => <ArchivedQuoteCard quote={item} />}
        ListHeaderComponent={
          <VStack gap="lg">
            <Headline>
              Old words, <Accent>still good</Accent>.
            </Headline>
            <DailyQuoteCard quote={dailyQuote} />
            <SectionLabel style={styles.archiveLabel}>
              The archive · {archivedQuotes.length} more
            </SectionLabel>
          </VStack>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingTop: SPACING.sm,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ archiveLabel: { marginTop: SPACING.sm } });
