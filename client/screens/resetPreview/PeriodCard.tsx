import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { HStack } from "@/components/Stack";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useToday } from "@/context/TodayContext";
import {
  countDays,
  getDayOffset,
  getDayOfMonth,
  isInRange,
  listDates,
  type DateRange,
} from "@/domain/dates";
import { formatDateRange } from "@/domain/format/dateFormat";
import type { ListSummary } from "@/domain/ledger";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface PeriodStripProps {
  period: DateRange;
  /** The range that both cards draw, so that their periods line up. */
  axis: DateRange;
}

const MAX_DAY_CELL_COUNT = 13;

function PeriodStrip({ period, axis }: PeriodStripProps): ReactElement {
  const theme = useTheme();

  if (countDays(axis) > MAX_DAY_CELL_COUNT) {
    return (
      <View style={[styles.track, { backgroundColor: theme.border }]}>
        <View style={{ flex: getDayOffset(axis.startDate, period.startDate) }} />
        <View
          style={[styles.track, { flex: countDays(period), backgroundColor: theme.inverseSurface }]}
        />
        <View style={{ flex: getDayOffset(period.endDate, axis.endDate) }} />
      </View>
    );
  }
  return (
    <View style={styles.days}>
      {listDates(axis).map((date) => (
        <View
          key={date}
          style={[styles.day, isInRange(date, period) && { backgroundColor: theme.inverseSurface }]}
        >
          <AppText
            variant="caption"
            color={isInRange(date, period) ? "onInverse" : "textSecondary"}
            maxScale={1}
          >
            {getDayOfMonth(date)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface PeriodCardProps {
  label: "Now" | "After";
  summary: ListSummary;
  axis: DateRange;
  currency: string;
}

export function PeriodCard({ label, summary, axis, currency }: PeriodCardProps): ReactElement {
  const { formatBalance } = useMoneyFormat(currency);
  const rangeText = formatDateRange(summary, useToday());
  const balanceText =
    summary.status === "notStarted" ? "Not started" : formatBalance(summary.remainingMinor);

  return (
    <Card
      isTinted={label === "After"}
      accessible
      role="img"
      aria-label={`${label}, ${rangeText}, ${balanceText}`}
    >
      <HStack wrap gap="xs" justify="space-between" align="baseline">
        <AppText variant="label" color="textSecondary">
          {label} · {rangeText}
        </AppText>
        <AppText variant="subheadline">{balanceText}</AppText>
      </HStack>
      <PeriodStrip period={summary} axis={axis} />
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", height: 12, borderRadius: RADIUS.pill },
  days: { flexDirection: "row", gap: 3 },
  day: { flex: 1, height: 32, alignItems: "center", justifyContent: "center", borderRadius: 10 },
});
