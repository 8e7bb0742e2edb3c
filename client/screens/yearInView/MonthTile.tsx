import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Touchable } from "@/components/Touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { getMonth } from "@/domain/dates";
import { formatCompactAmount } from "@/domain/format/compactAmount";
import { formatAmount } from "@/domain/format/moneyFormat";
import type { MonthGrid } from "@/domain/reports/calendar";
import { getRecordedRange, type ReportContext } from "@/domain/reports/reportRange";
import { formatMonthName } from "@/domain/reports/yearOverview";
import { useIsCompact } from "@/hooks/useIsCompact";

import { MonthHeatmap } from "./MonthHeatmap";

interface MonthTileProps {
  grid: MonthGrid;
  context: ReportContext;
  onPress: () => void;
}

const MAX_AMOUNT_LENGTH = 8;

export function MonthTile({ grid, context, onPress }: MonthTileProps): ReactElement {
  const theme = useTheme();
  const isCompact = useIsCompact();
  const { list, today, locale } = context;
  const { month, spentMinor } = grid;
  const recordedRange = getRecordedRange(context);
  const isRecorded =
    month >= getMonth(recordedRange.startDate) && month <= getMonth(recordedRange.endDate);
  const isCurrent = month === getMonth(today);
  const amountText = formatAmount(spentMinor, list.currency, locale);
  const shortAmountText =
    amountText.length > MAX_AMOUNT_LENGTH
      ? formatCompactAmount(spentMinor, list.currency, locale)
      : amountText;

  return (
    <Touchable
      aria-label={`${formatMonthName(month)}, ${spentMinor > 0 ? amountText : "nothing"} spent`}
      accessibilityHint="Opens this month in Calendar"
      disabled={!isRecorded}
      onPress={onPress}
      style={isCompact ? styles.halfColumn : styles.thirdColumn}
    >
      <Card
        isPadded={false}
        style={[
          styles.card,
          !isRecorded && styles.unrecorded,
          isCurrent && { borderColor: theme.accent },
        ]}
      >
        <AppText variant="label" color={isCurrent ? "accent" : "textSecondary"}>
          {formatMonthName(month, "MMM")}
        </AppText>
        <MonthHeatmap grid={grid} recordedRange={recordedRange} />
        <AppText
          variant="captionStrong"
          color={spentMinor > 0 ? "textPrimary" : "textSecondary"}
          maxScale={1.6}
        >
          {isRecorded ? shortAmountText : "–"}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thirdColumn: { flexGrow: 1, flexBasis: "30%" },
  halfColumn: { flexGrow: 1, flexBasis: "45%" },
  card: { flexGrow: 1, gap: SPACING.xs, padding: 10, borderRadius: RADIUS.cover },
  unrecorded: { backgroundColor: "transparent" },
});
