import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AmountRow } from "@/components/AmountRow";
import { CardSegment } from "@/components/Card";
import { IconBadge } from "@/components/Icon";
import { MascotRemark } from "@/components/MascotRemark";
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
  const today = useToday();
  const { formatAmount } = useMoneyFormat(currency);
  const { label, icon, color } = amountMinor < 0 ? WITHDRAWAL_APPEARANCE : DEPOSIT_APPEARANCE;

  return (
    <AmountRow
      badge={<IconBadge name={icon} color={theme[color]} />}
      title={note || label}
      details={formatRelativeDate(date, today)}
      amountText={formatAmount(amountMinor, { showPlusSign: true })}
      amountColor={color}
      onPress={() => navigation.navigate("ContributionEditor", { goalId, contributionId: id })}
    />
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
        <CardSegment isFirst={index === 0} isLast={index === contributions.length - 1}>
          <ContributionRow contribution={item} currency={currency} />
        </CardSegment>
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
});
