import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/Icon";
import { MascotRemark } from "@/components/MascotRemark";
import { VStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { useIsCompact } from "@/components/useIsCompact";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useToday } from "@/context/TodayContext";
import { formatRelativeDate } from "@/domain/format/dateFormat";
import type { GoalContribution } from "@/domain/schemas/goal";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface ContributionListProps {
  contributions: readonly GoalContribution[];
  currency: string;
  /** Scrolls with the list, above the contributions. */
  header: ReactElement;
}

const DEPOSIT_APPEARANCE = { label: "Added", icon: "arrow-down-left", color: "success" } as const;
const WITHDRAWAL_APPEARANCE = {
  label: "Taken out",
  icon: "arrow-up-right",
  color: "textPrimary",
} as const;

function ContributionRow({
  contribution: { id, goalId, amountMinor, date, note },
  currency,
}: {
  contribution: GoalContribution;
  currency: string;
}): ReactElement {
  const navigation = useNavigation();
  const theme = useTheme();
  const isCompact = useIsCompact();
  const { label, icon, color } = amountMinor < 0 ? WITHDRAWAL_APPEARANCE : DEPOSIT_APPEARANCE;
  const title = note || label;
  const dateText = formatRelativeDate(date, useToday());
  const amountText = useMoneyFormat(currency).formatAmount(amountMinor, { showPlusSign: true });
  const amount = (
    <AppText variant="title" color={color}>
      {amountText}
    </AppText>
  );

  return (
    <Touchable
      aria-label={`${title}, ${dateText}, ${amountText}`}
      onPress={() => navigation.navigate("ContributionEditor", { goalId, contributionId: id })}
      style={styles.row}
    >
      <IconBadge name={icon} color={theme[color]} />
      <VStack fill>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {dateText}
        </AppText>
        {isCompact && amount}
      </VStack>
      {!isCompact && amount}
    </Touchable>
  );
}

export function ContributionList({
  contributions,
  currency,
  header,
}: ContributionListProps): ReactElement {
  return (
    <FlashList
      data={contributions}
      keyExtractor={(contribution) => contribution.id}
      renderItem={({ item, index }) => (
        <Card
          isPadded={false}
          style={[
            index > 0 && styles.joinedAbove,
            index < contributions.length - 1 && styles.joinedBelow,
          ]}
        >
          <ContributionRow contribution={item} currency={currency} />
        </Card>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<MascotRemark>Nothing put aside yet. Even a little counts.</MascotRemark>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  header: { paddingBottom: SPACING.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
