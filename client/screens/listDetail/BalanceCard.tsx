import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BalanceText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { Cover } from "@/components/Cover";
import { IconButton } from "@/components/IconButton";
import { InverseCard } from "@/components/InverseCard";
import { HStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useOverlay } from "@/context/OverlayContext";
import { useToday } from "@/context/TodayContext";
import { formatDateRange, formatShortDate } from "@/domain/format/dateFormat";
import { formatFrequency } from "@/domain/format/scheduleText";
import { formatCount } from "@/domain/format/text";
import type { MoneyList } from "@/domain/schemas/list";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useMoneyFormat, type MoneyFormat } from "@/hooks/useMoneyFormat";

import { BreakdownSheet } from "./BreakdownSheet";
import type { PeriodBrowser } from "./usePeriodBrowser";

interface BalanceCardProps {
  list: MoneyList;
  browser: PeriodBrowser;
}

function getCaption(
  { summary, period, isCurrent }: PeriodBrowser,
  { formatAmount }: MoneyFormat,
): string {
  if (!isCurrent || summary.status === "archived")
    return `${formatAmount(period.spentMinor)} spent`;
  const dayCountText = formatCount(summary.remainingDayCount, "day");
  const isDivisible = summary.remainingMinor > 0 && summary.remainingDayCount > 1;
  return isDivisible
    ? `${formatAmount(summary.dailyAmountMinor)} a day for ${dayCountText}`
    : `${dayCountText} left`;
}

function PeriodBalance({ list, browser }: BalanceCardProps): ReactElement {
  const { openOverlay } = useOverlay();
  const isCompact = useIsCompact();
  const moneyFormat = useMoneyFormat(list.currency);
  const { period, showPreviousPeriod, showNextPeriod } = browser;
  const rangeText = formatDateRange(period, useToday());

  function showBreakdown(): void {
    void openOverlay((closeOverlay) => (
      <BreakdownSheet
        period={period}
        currency={list.currency}
        onDismiss={() => closeOverlay(null)}
      />
    ));
  }

  return (
    <>
      <HStack style={styles.periodRow}>
        <AppText
          variant="label"
          color="onInverseSecondary"
          maxScale={1.3}
          style={styles.periodLabel}
        >
          {period.remainingMinor < 0 ? rangeText : `Left · ${rangeText}`}
        </AppText>
        <IconButton
          icon="chevron-left"
          variant="onInverse"
          accessibilityLabel="Earlier period"
          disabled={!showPreviousPeriod}
          onPress={() => showPreviousPeriod?.()}
        />
        <IconButton
          icon="chevron-right"
          variant="onInverse"
          accessibilityLabel="Later period"
          disabled={!showNextPeriod}
          onPress={() => showNextPeriod?.()}
        />
      </HStack>
      <BalanceText amountMinor={period.remainingMinor} currency={list.currency} isOnInverse />
      <HStack wrap={isCompact} justify="space-between" style={styles.captionRow}>
        <AppText
          variant="caption"
          color="onInverseSecondary"
          style={isCompact ? styles.stackedCaption : styles.inlineCaption}
        >
          {getCaption(browser, moneyFormat)}
        </AppText>
        <Touchable onPress={showBreakdown} style={styles.link}>
          <AppText variant="caption" color="onInverseSecondary" style={styles.linkText}>
            How it adds up
          </AppText>
        </Touchable>
      </HStack>
    </>
  );
}

function StartDate({ list, browser }: BalanceCardProps): ReactElement {
  const today = useToday();
  const { formatAmount } = useMoneyFormat(list.currency);
  const { settings } = browser.summary;

  return (
    <View style={styles.startDate}>
      <AppText variant="hero" color="onInverse">
        Starts on {formatShortDate(list.startDate, today)}
      </AppText>
      <AppText variant="caption" color="onInverseSecondary">
        {settings.allowanceMinor > 0
          ? `From then, ${formatAmount(settings.allowanceMinor)} ${formatFrequency(settings)}.`
          : "From then, you can add money with a top-up."}
      </AppText>
    </View>
  );
}

export function BalanceCard(props: BalanceCardProps): ReactElement {
  return (
    <View style={styles.frame}>
      <Cover source={props.list} height={104} shape="banner" />
      <InverseCard style={styles.card}>
        {props.browser.summary.status === "notStarted" ? (
          <StartDate {...props} />
        ) : (
          <PeriodBalance {...props} />
        )}
      </InverseCard>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: "hidden" },
  card: { borderRadius: 0, paddingVertical: SPACING.sm },
  periodRow: { marginRight: -SPACING.md, marginBottom: -SPACING.sm, zIndex: 1 },
  periodLabel: { flex: 1 },
  captionRow: { columnGap: SPACING.sm, marginTop: -SPACING.sm },
  inlineCaption: { flex: 1, paddingVertical: SPACING.sm },
  stackedCaption: { width: "100%", marginTop: SPACING.sm },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  linkText: { textDecorationLine: "underline" },
  startDate: { gap: SPACING.sm, paddingVertical: SPACING.lg },
});
