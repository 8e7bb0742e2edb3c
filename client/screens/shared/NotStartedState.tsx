import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Accent } from "@/components/Headline";
import { useToday } from "@/context/TodayContext";
import { formatShortDate } from "@/domain/format/dateFormat";
import type { MoneyList } from "@/domain/schemas/list";

/** The empty state of a report on a list whose start date is still ahead. */
export function NotStartedState({ list }: { list: MoneyList }): ReactElement {
  const today = useToday();

  return (
    <EmptyState
      title={
        <>
          Starts on <Accent>{formatShortDate(list.startDate, today)}</Accent>.
        </>
      }
      message="There’s nothing to look back on yet. Come back once this list is running."
      gradientName="blue"
    />
  );
}
