import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { BalanceText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Cover } from "@/components/Cover";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { InverseCard } from "@/components/InverseCard";
import { HStack, VStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import { getPeriodLabels } from "@/domain/format/scheduleText";
import type { ListSummary } from "@/domain/ledger";
import type { MoneyList } from "@/domain/schemas/list";

import { useListCard } from "./useListCard";

function getCardLabel({ status, remainingMinor, settings }: ListSummary): string {
  if (status === "notStarted") return "Not started yet";
  const { current } = getPeriodLabels(settings.interval);
  return remainingMinor < 0 ? current : `Left ${current}`;
}

export function FirstListCard({
  list,
  summary,
}: {
  list: MoneyList;
  summary: ListSummary;
}): ReactElement {
  const navigation = useNavigation();
  const { detailLines, accessibilityLabel, openDetail, openEntryEditor } = useListCard(
    list,
    summary,
  );
  const isActive = summary.status === "active";

  return (
    <InverseCard>
      <Touchable aria-label={accessibilityLabel} onPress={openDetail} style={styles.summary}>
        <HStack gap="md">
          <Cover source={list} height={44} />
          <VStack fill>
            <AppText variant="bodyStrong" color="onInverse" numberOfLines={2}>
              {list.name}
            </AppText>
            <AppText variant="label" color="onInverseSecondary">
              {getCardLabel(summary)}
            </AppText>
          </VStack>
          <Icon name="chevron-right" color="onInverse" />
        </HStack>
        {isActive ? (
          <BalanceText amountMinor={summary.remainingMinor} currency={list.currency} isOnInverse />
        ) : (
          <AppText variant="hero" color="onInverse" style={styles.startDate}>
            {detailLines[0]}
          </AppText>
        )}
      </Touchable>
      {isActive && (
        <HStack wrap gap="xs" justify="flex-end">
          <AppText variant="caption" color="onInverseSecondary" style={styles.details}>
            {detailLines.join("\n")}
          </AppText>
          <HStack gap="sm" style={styles.actions}>
            <Button
              label="Can I buy it?"
              variant="onInverse"
              size="small"
              style={styles.checkButton}
              onPress={() => navigation.navigate("CheckPurchase", { listId: list.id })}
            />
            <IconButton
              icon="plus"
              variant="accent"
              accessibilityLabel={`Add entry to ${list.name}`}
              onPress={openEntryEditor}
            />
          </HStack>
        </HStack>
      )}
    </InverseCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, marginBottom: SPACING.xs },
  startDate: { marginTop: SPACING.md },
  details: { flexGrow: 1 },
  checkButton: { flexShrink: 1, paddingHorizontal: 14 },
  actions: { flexShrink: 1 },
});
