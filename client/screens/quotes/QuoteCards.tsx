import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { InverseCard } from "@/components/InverseCard";
import { HStack, VStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { formatQuoteCitation, formatQuoteSource } from "@/content/quoteArchive";
import type { Quote } from "@/content/quotes";
import { useIsCompact } from "@/hooks/useIsCompact";

import { copyText } from "../shared/copyText";
import { useSourceLink } from "../shared/useSourceLink";

function copyQuote(quote: Quote): Promise<void> {
  return copyText(formatQuoteCitation(quote), "Quote copied");
}

export function DailyQuoteCard({ quote }: { quote: Quote }): ReactElement {
  const openSourceLink = useSourceLink();

  return (
    <InverseCard>
      <VStack gap="md">
        <AppText variant="label" color="onInverseSecondary">
          Today’s quote
        </AppText>
        <AppText variant="subheadline" color="onInverse">
          “{quote.text}”
        </AppText>
        <VStack accessible>
          <AppText variant="bodyStrong" color="onInverse">
            {quote.author}
          </AppText>
          <AppText variant="caption" color="onInverseSecondary">
            {formatQuoteSource(quote)}
          </AppText>
        </VStack>
        <HStack wrap gap="sm">
          <Button
            label="Copy"
            accessibilityLabel="Copy today’s quote"
            icon="copy"
            size="small"
            variant="onInverse"
            onPress={() => copyQuote(quote)}
          />
          <Button
            label="Source"
            accessibilityLabel="Source of today’s quote"
            icon="external-link"
            size="small"
            variant="onInverse"
            onPress={() => openSourceLink(quote.sourceUrl)}
          />
        </HStack>
      </VStack>
    </InverseCard>
  );
}

export function ArchivedQuoteCard({ quote }: { quote: Quote }): ReactElement {
  const openSourceLink = useSourceLink();
  const isCompact = useIsCompact();

  return (
    <Card style={styles.archivedCard}>
      <AppText variant="titleItalic">“{quote.text}”</AppText>
      <HStack wrap align="flex-end" justify="flex-end">
        <VStack accessible style={isCompact ? styles.fullWidth : styles.attribution}>
          <AppText variant="bodyStrong">{quote.author}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatQuoteSource(quote)}
          </AppText>
        </VStack>
        <HStack style={styles.actions}>
          <IconButton
            icon="copy"
            accessibilityLabel={`Copy this quote by ${quote.author}`}
            onPress={() => copyQuote(quote)}
          />
          <IconButton
            icon="external-link"
            accessibilityLabel={`Source of this quote by ${quote.author}`}
            onPress={() => openSourceLink(quote.sourceUrl)}
          />
        </HStack>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  archivedCard: { marginTop: SPACING.md },
  attribution: { flex: 1 },
  fullWidth: { width: "100%" },
  actions: { marginRight: -SPACING.sm, marginBottom: -SPACING.xs },
});
