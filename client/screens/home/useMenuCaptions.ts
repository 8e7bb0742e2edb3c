import { GUIDE_COUNT, LESSON_COUNT } from "@/content/counts";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import { getMonth } from "@/domain/dates";
import { formatMonth } from "@/domain/format/dateFormat";
import { formatAmount } from "@/domain/format/moneyFormat";
import { formatCount } from "@/domain/format/text";
import { getSavedByCurrency } from "@/domain/goals";
import type { Locale } from "@/domain/locale";
import type { Goal, GoalContribution } from "@/domain/schemas/goal";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";

function getGoalsCaption(
  goals: readonly Goal[],
  contributions: readonly GoalContribution[],
  locale: Locale,
): string {
  const totals = [...getSavedByCurrency(goals, contributions)];
  if (totals.length === 0) return "Set your first";
  if (totals.length > 1) return formatCount(goals.length, "goal");
  const [[currency, savedMinor]] = totals;
  return `${formatAmount(savedMinor, currency, locale, { trimZeroFraction: true })} saved`;
}

export function useMenuCaptions(): Record<"guides" | "lessons" | "goals" | "calendar", string> {
  const today = useToday();
  const locale = useLocale();
  const progress = useFocusedSelector((state) => state.progress);
  const goals = useFocusedSelector((state) => state.goals);
  const contributions = useFocusedSelector((state) => state.contributions);
  const completedRecords = progress.filter((record) => record.completed);
  const guideCount = completedRecords.filter((record) => record.kind === "guide").length;
  const lessonCount = completedRecords.length - guideCount;

  return {
    guides: `${GUIDE_COUNT} short guides${guideCount > 0 ? ` · ${guideCount} finished` : ""}`,
    lessons: lessonCount > 0 ? `${lessonCount} of ${LESSON_COUNT} done` : `${LESSON_COUNT} to try`,
    goals: getGoalsCaption(goals, contributions, locale),
    calendar: formatMonth(getMonth(today), today),
  };
}
