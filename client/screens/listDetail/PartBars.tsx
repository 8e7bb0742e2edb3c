import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { LabeledBar } from "@/components/LabeledBar";
import { useTheme } from "@/context/ThemeContext";
import { getFillRatio } from "@/domain/arithmetic";
import { getPeriodLabels } from "@/domain/format/scheduleText";
import { capitalizeText } from "@/domain/format/text";
import type { Period } from "@/domain/ledger";
import { getPartBreakdown, PART_LABELS } from "@/domain/parts";
import type { Entry } from "@/domain/schemas/entry";
import { useMoneyFormat, type MoneyFormat } from "@/hooks/useMoneyFormat";

interface PartBarsProps {
  period: Period;
  periodEntries: readonly Entry[];
  currency: string;
}

function describeUnassigned(
  unassignedEntriesMinor: number,
  period: Period,
  { formatAmount }: MoneyFormat,
): string {
  const { openingMinor, adjustmentMinor, settings } = period;
  const sources: [amountMinor: number, name: string][] = [
    [openingMinor, getPeriodLabels(settings.interval).previous],
    [unassignedEntriesMinor, "entries with no part"],
    [adjustmentMinor, "matching your wallet"],
  ];
  const phrases = sources
    .filter(([amountMinor]) => amountMinor !== 0)
    .map(
      ([amountMinor, name]) =>
        `${amountMinor > 0 ? "plus" : "minus"} ${formatAmount(Math.abs(amountMinor))} from ${name}`,
    );
  return `${capitalizeText(phrases.join(", "))}.`;
}

export function PartBars({ period, periodEntries, currency }: PartBarsProps): ReactElement | null {
  const theme = useTheme();
  const moneyFormat = useMoneyFormat(currency);
  const { formatAmount, formatBalance } = moneyFormat;
  const { parts, unassignedMinor, unassignedEntriesMinor } = getPartBreakdown(
    period,
    periodEntries,
  );

  if (parts.every((part) => part.availableMinor === 0 && part.remainingMinor === 0)) return null;
  return (
    <Card>
      {parts.map(({ part, availableMinor, remainingMinor }, index) => (
        <LabeledBar
          key={part}
          label={PART_LABELS[part]}
          value={`${formatBalance(remainingMinor)} ${remainingMinor < 0 ? "its" : "left of"} ${formatAmount(availableMinor)}`}
          fillRatio={getFillRatio(remainingMinor, availableMinor)}
          color={theme.chart[index]}
        />
      ))}
      {unassignedMinor !== 0 && (
        <AppText variant="caption" color="textSecondary">
          {describeUnassigned(unassignedEntriesMinor, period, moneyFormat)}
        </AppText>
      )}
    </Card>
  );
}
