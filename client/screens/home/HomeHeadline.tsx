import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Accent, Headline } from "@/components/Headline";
import { VStack } from "@/components/Stack";
import { useToday } from "@/context/TodayContext";
import { getDayOffset, type IsoDate } from "@/domain/dates";
import { formatLongDate } from "@/domain/format/dateFormat";
import { formatUpcomingDate, getPeriodLabels } from "@/domain/format/scheduleText";
import type { ListSummary } from "@/domain/ledger";
import { getNextResetDate } from "@/domain/periods";
import type { MoneyList } from "@/domain/schemas/list";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface HomeHeadlineProps {
  list: MoneyList;
  summary: ListSummary;
}

function formatDaysUntil(date: IsoDate, today: IsoDate): string {
  const dayCount = getDayOffset(today, date);
  return dayCount === 1 ? "tomorrow" : `in ${dayCount} days`;
}

function SummarySentence({ list, summary }: HomeHeadlineProps): ReactElement {
  const today = useToday();
  const { formatBalance } = useMoneyFormat(list.currency);
  const remaining = <Accent>{formatBalance(summary.remainingMinor)}</Accent>;
  const resetDay = formatUpcomingDate(getNextResetDate(summary), today);

  if (summary.status === "notStarted") {
    return (
      <Headline>
        Your list starts <Accent>{formatDaysUntil(list.startDate, today)}</Accent>.
      </Headline>
    );
  }
  if (summary.remainingMinor < 0) {
    return (
      <Headline>
        You’re {remaining} {getPeriodLabels(summary.settings.interval).current}. It&nbsp;happens.
      </Headline>
    );
  }
  if (summary.remainingDayCount === 1) return <Headline>You have {remaining} for today.</Headline>;
  if (summary.dailyAmountMinor === 0)
    return (
      <Headline>
        You have {remaining} until {resetDay}.
      </Headline>
    );
  return (
    <Headline>
      You have <Accent>{formatBalance(summary.dailyAmountMinor)}</Accent> a day until&nbsp;
      {resetDay}.
    </Headline>
  );
}

export function HomeHeadline(props: HomeHeadlineProps): ReactElement {
  const today = useToday();

  return (
    <VStack gap="xs">
      <AppText variant="label" color="accent">
        {formatLongDate(today, today)}
      </AppText>
      <SummarySentence {...props} />
    </VStack>
  );
}
