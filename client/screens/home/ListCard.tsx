import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Cover } from "@/components/Cover";
import { IconButton } from "@/components/IconButton";
import { HStack, VStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import type { MoneyList } from "@/domain/schemas/list";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useListSummary } from "@/hooks/useListSummary";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { useListCard } from "./useListCard";

export const ListCard = memo(function ListCard({ list }: { list: MoneyList }): ReactElement {
  const summary = useListSummary(list);
  const isCompact = useIsCompact();
  const { formatBalance } = useMoneyFormat(list.currency);
  const { detailLines, accessibilityLabel, openDetail, openEntryEditor } = useListCard(
    list,
    summary,
  );
  const isActive = summary.status === "active";

  return (
    <Card style={[styles.card, !isCompact && styles.sideBySide]}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={openDetail}
        style={[styles.summary, !isCompact && styles.sideBySide]}
      >
        <Cover source={list} height={56} />
        <VStack fill={!isCompact}>
          <HStack wrap justify="space-between" style={styles.titleLine}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {list.name}
            </AppText>
            {isActive && <AppText variant="title">{formatBalance(summary.remainingMinor)}</AppText>}
          </HStack>
          <AppText variant="caption" color="textSecondary">
            {detailLines.map((line) => line.replaceAll(" ", "\u00A0")).join("\u00A0· ")}
          </AppText>
        </VStack>
      </Touchable>
      {isActive && (
        <IconButton
          icon="plus"
          variant="tonal"
          accessibilityLabel={`Add entry to ${list.name}`}
          onPress={openEntryEditor}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: SPACING.md },
  summary: { flex: 1, gap: SPACING.md },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  titleLine: { columnGap: SPACING.sm },
  name: { flexShrink: 1 },
});
