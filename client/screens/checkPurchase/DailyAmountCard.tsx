import type { ReactElement } from "react";

import { BalanceText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { InverseCard } from "@/components/InverseCard";
import { ProgressBar } from "@/components/ProgressBar";
import { HStack, VStack } from "@/components/Stack";
import { applyOpacity } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { useToday } from "@/context/TodayContext";
import { getFillRatio } from "@/domain/arithmetic";
import { DAYS_PER_WEEK, listDates } from "@/domain/dates";
import { formatDate, formatShortDate } from "@/domain/format/dateFormat";
import { formatCount } from "@/domain/format/text";
import type { ListSummary } from "@/domain/ledger";
import type { MoneyList } from "@/domain/schemas/list";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface DailyFigureProps {
  label: string;
  amountMinor: number;
  currency: string;
  align: "left" | "right";
}

function DailyFigure({ label, amountMinor, currency, align }: DailyFigureProps): ReactElement {
  const { formatBalance } = useMoneyFormat(currency);
  const variant = useIsShortWindow() ? "subheadline" : "hero";

  return (
    <VStack
      fill
      justify="space-between"
      accessible
      role="group"
      aria-label={`${label}, ${formatBalance(amountMinor)}`}
    >
      <AppText variant="label" color="onInverseSecondary" align={align} maxScale={1.1}>
        {label}
      </AppText>
      <BalanceText
        amountMinor={amountMinor}
        currency={currency}
        variant={variant}
        align={align}
        isOnInverse
      />
    </VStack>
  );
}

/** One bar for each remaining day, or a single bar when more than a week remains. */
function RemainingDays({
  summary,
  fillRatio,
}: {
  summary: ListSummary;
  fillRatio: number;
}): ReactElement {
  const theme = useTheme();
  const today = useToday();
  const labels =
    summary.remainingDayCount <= DAYS_PER_WEEK
      ? listDates({ startDate: today, endDate: summary.endDate }).map((date) =>
          formatDate(date, "EEE"),
        )
      : [`Every day to ${formatShortDate(summary.endDate, today)}`];

  return (
    <HStack gap="xs" aria-hidden>
      {labels.map((label) => (
        <VStack key={label} fill gap="xs">
          <ProgressBar
            fillRatio={fillRatio}
            color={theme.onInverse}
            trackColor={applyOpacity(theme.onInverse, 0.22)}
          />
          <AppText variant="label" color="onInverseSecondary" maxScale={1.1}>
            {label}
          </AppText>
        </VStack>
      ))}
    </HStack>
  );
}

interface DailyAmountCardProps {
  list: MoneyList;
  summary: ListSummary;
  dailyAmountAfterMinor: number;
}

export function DailyAmountCard({
  list,
  summary,
  dailyAmountAfterMinor,
}: DailyAmountCardProps): ReactElement {
  return (
    <InverseCard>
      <VStack gap="sm">
        <HStack gap="sm" align="stretch">
          <DailyFigure
            label="A day now"
            amountMinor={summary.dailyAmountMinor}
            currency={list.currency}
            align="left"
          />
          <VStack justify="center">
            <Icon name="arrow-right" color="onInverseSecondary" />
          </VStack>
          <DailyFigure
            label="A day after"
            amountMinor={dailyAmountAfterMinor}
            currency={list.currency}
            align="right"
          />
        </HStack>
        <RemainingDays
          summary={summary}
          fillRatio={getFillRatio(dailyAmountAfterMinor, summary.dailyAmountMinor)}
        />
        <AppText variant="caption" color="onInverseSecondary">
          {formatCount(summary.remainingDayCount, "day")} left.
          {list.coverageNote !== "" && ` It still has to cover: ${list.coverageNote}`}
        </AppText>
      </VStack>
    </InverseCard>
  );
}
