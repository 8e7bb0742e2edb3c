import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { HStack, VStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useToday } from "@/context/TodayContext";
import type { IsoDate } from "@/domain/dates";
import { formatBillSchedule, formatDueStatus } from "@/domain/format/billText";
import { formatDate } from "@/domain/format/dateFormat";
import type { Bill } from "@/domain/schemas/bill";
import { useList } from "@/hooks/useLists";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface BillRowProps {
  bill: Bill;
  /** Null for a bill that is paused or in an archived list. */
  dueDate: IsoDate | null;
  /** Omit it for a read-only row. */
  onPress?: () => void;
}

function DateTile({ dueDate }: Pick<BillRowProps, "dueDate">): ReactElement {
  const theme = useTheme();
  const backgroundColor = dueDate ? theme.accentContainer : theme.surfaceVariant;

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      {dueDate ? (
        <>
          <AppText variant="label" maxScale={1} style={styles.month}>
            {formatDate(dueDate, "MMM")}
          </AppText>
          <AppText variant="title" maxScale={1}>
            {formatDate(dueDate, "d")}
          </AppText>
        </>
      ) : (
        <Icon name="pause" color="textSecondary" />
      )}
    </View>
  );
}

export function BillRow({ bill, dueDate, onPress }: BillRowProps): ReactElement {
  const today = useToday();
  const list = useList(bill.listId ?? undefined);
  const amountText = useMoneyFormat(bill.currency).formatAmount(bill.amountMinor);
  const listLabel = list ? `${list.name}${list.archived ? " (archived)" : ""}` : "No list";
  const schedule = formatBillSchedule(bill);
  const status = dueDate ? formatDueStatus(dueDate, today) : "Paused";
  const accessibilityLabel = [bill.name, amountText, status, schedule, listLabel].join(", ");

  const content = (
    <>
      <DateTile dueDate={dueDate} />
      <VStack fill>
        <HStack wrap justify="space-between" style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.name}>
            {bill.name}
          </AppText>
          <AppText variant="title">{amountText}</AppText>
        </HStack>
        <AppText variant="caption" color="textSecondary">
          {schedule} · {listLabel}
        </AppText>
      </VStack>
    </>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="more-vertical" size={16} color="textSecondary" />
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  tile: {
    width: 48,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.cover,
  },
  month: { marginBottom: -SPACING.xs },
  titleLine: { columnGap: SPACING.sm },
  name: { flexShrink: 1 },
});
