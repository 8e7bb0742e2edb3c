import type { ReactElement } from "react";

import { BalanceText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { Accent, Headline } from "@/components/Headline";
import { InverseCard } from "@/components/InverseCard";
import { useToday } from "@/context/TodayContext";
import { sumOccurrences } from "@/domain/bills";
import type { IsoDate } from "@/domain/dates";
import type { Forecast } from "@/domain/forecast";
import { formatMediumDate, formatShortDate } from "@/domain/format/dateFormat";
import type { MoneyList } from "@/domain/schemas/list";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

export interface ForecastProps {
  forecast: Forecast;
  list: MoneyList;
}

function formatDayPhrase(date: IsoDate, today: IsoDate): string {
  return date === today ? "today" : `on ${formatShortDate(date, today)}`;
}

function getHeadline(
  { forecast: { startingMinor, firstNegativeDay, spendingSample }, list }: ForecastProps,
  today: IsoDate,
): [prefix: string, accent: string] {
  if (startingMinor < 0) return ["You’re starting ", "below zero"];
  if (firstNegativeDay)
    return ["You could run out ", formatDayPhrase(firstNegativeDay.date, today)];
  if (today < list.startDate) return ["This list starts ", formatDayPhrase(list.startDate, today)];
  return spendingSample ? ["Your money ", "should last"] : ["Here’s an ", "early look"];
}

export function ForecastHeadline(props: ForecastProps): ReactElement {
  const [prefix, accent] = getHeadline(props, useToday());

  return (
    <Headline>
      {prefix}
      <Accent color={props.forecast.firstNegativeDay ? "error" : "accent"}>{accent}</Accent>.
    </Headline>
  );
}

export function ForecastBalanceCard({
  forecast: { endDay, lowestDay, overdueBills },
  list,
}: ForecastProps): ReactElement {
  const today = useToday();
  const { formatBalance } = useMoneyFormat(list.currency);

  return (
    <InverseCard accessible>
      <AppText variant="label" color="onInverseSecondary">
        Estimate · {formatMediumDate(endDay.date, today)}
      </AppText>
      <BalanceText amountMinor={endDay.balanceMinor} currency={list.currency} isOnInverse />
      <AppText variant="caption" color="onInverseSecondary">
        Lowest point: {formatBalance(lowestDay.balanceMinor)}{" "}
        {formatDayPhrase(lowestDay.date, today)}
      </AppText>
      {overdueBills.length > 0 && (
        <AppText variant="captionStrong" color="onInverse">
          Not counting {formatBalance(sumOccurrences(overdueBills))} in overdue bills
        </AppText>
      )}
    </InverseCard>
  );
}
