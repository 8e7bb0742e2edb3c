import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card, Divider } from "@/components/Card";
import { SectionLabel } from "@/components/SectionLabel";
import { Sheet } from "@/components/Sheet";
import { HStack } from "@/components/Stack";
import { useToday } from "@/context/TodayContext";
import { formatDateRange } from "@/domain/format/dateFormat";
import { getPeriodLabels } from "@/domain/format/scheduleText";
import type { Period } from "@/domain/ledger";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface BreakdownSheetProps {
  period: Period;
  currency: string;
  onDismiss: () => void;
}

function BreakdownLine({
  label,
  value,
  isTotal,
}: {
  label: string;
  value: string;
  isTotal?: boolean;
}): ReactElement {
  return (
    <HStack wrap gap="sm" justify="flex-end" accessible>
      <AppText variant={isTotal ? "bodyStrong" : "body"} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={isTotal ? "headline" : "title"}>{value}</AppText>
    </HStack>
  );
}

export function BreakdownSheet({ period, currency, onDismiss }: BreakdownSheetProps): ReactElement {
  const today = useToday();
  const { formatAmount, formatBalance } = useMoneyFormat(currency);
  const { noun, previous } = getPeriodLabels(period.settings.interval);
  const formatChange = (amountMinor: number): string =>
    formatAmount(amountMinor, { showPlusSign: true });

  return (
    <Sheet title="How it adds up" onDismiss={onDismiss}>
      <Card>
        <SectionLabel>{formatDateRange(period, today)}</SectionLabel>
        {period.openingMinor !== 0 && (
          <BreakdownLine label={`From ${previous}`} value={formatChange(period.openingMinor)} />
        )}
        <BreakdownLine label="Allowance" value={formatChange(period.allowanceMinor)} />
        {period.topUpMinor !== 0 && (
          <BreakdownLine label="Top-ups" value={formatChange(period.topUpMinor)} />
        )}
        <BreakdownLine label="Spent" value={formatChange(-period.spentMinor)} />
        {period.adjustmentMinor !== 0 && (
          <BreakdownLine label="Wallet matches" value={formatChange(period.adjustmentMinor)} />
        )}
        <Divider />
        <BreakdownLine label="That leaves" value={formatBalance(period.remainingMinor)} isTotal />
      </Card>
      <AppText variant="caption" color="textSecondary">
        {period.settings.carryOver
          ? `Each ${noun} begins where the last one ended.`
          : `Each ${noun} starts fresh.`}{" "}
        The amount for a day is what’s left, divided by the days to go (today too) and rounded down.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1 } });
