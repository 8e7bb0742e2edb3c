import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useToday } from "@/context/TodayContext";
import { getAllowanceResumeDate } from "@/domain/allowancePause";
import { formatMediumDate } from "@/domain/format/dateFormat";
import type { MoneyList } from "@/domain/schemas/list";

export function AllowancePauseNotice({ list }: { list: MoneyList }): ReactElement | null {
  const today = useToday();
  const resumeDate = getAllowanceResumeDate(list, today);

  if (!resumeDate || list.archived) return null;
  return (
    <Notice
      tone="info"
      message={`Your allowance starts again on ${formatMediumDate(resumeDate, today)}.`}
    />
  );
}
