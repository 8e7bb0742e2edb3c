import { sumValues } from "../arithmetic";
import { isInRange, type DateRange, type IsoDate } from "../dates";
import { getReferencedJarIds } from "../entries";
import { getPlanJars, JAR_COUNT_BY_PLAN } from "../jars";
import type { CollectionName } from "./collections";
import { formatRecordProblem } from "./recordProblem";
import type { Bill } from "../schemas/bill";
import type { Entry } from "../schemas/entry";
import { photoRefSchema } from "../schemas/fields";
import type { Goal, GoalContribution } from "../schemas/goal";
import type { Jar } from "../schemas/jar";
import type { Journal } from "../schemas/journal";
import type { MoneyList } from "../schemas/list";

// Each `get…Problem` function returns the end of a sentence about its record, or null if it is valid.

/** Bounds the periods and due dates that get enumerated, with room for a wrong device clock. */
const VALID_DATE_RANGE: DateRange = { startDate: "1900-01-01", endDate: "2199-12-31" };
const DATE_PROBLEM = "has a date too far in the past or future";
const MISSING_LIST_PROBLEM = "belongs to a list that’s missing";

interface JournalIndex {
  listById: Map<string, MoneyList>;
  jarsByListId: Map<string, Jar[]>;
  billIds: Set<string>;
  savedMinorByGoalId: Map<string, number>;
}

function buildIndex({ lists, jars, bills, goals, contributions }: Journal): JournalIndex {
  const jarsByListId = new Map<string, Jar[]>(lists.map(({ id }) => [id, []]));
  jars.forEach((jar) => jarsByListId.get(jar.listId)?.push(jar));

  const savedMinorByGoalId = new Map(goals.map(({ id }) => [id, 0]));
  for (const { goalId, amountMinor } of contributions) {
    const savedMinor = savedMinorByGoalId.get(goalId);
    if (savedMinor !== undefined) savedMinorByGoalId.set(goalId, savedMinor + amountMinor);
  }
  return {
    listById: new Map(lists.map((list) => [list.id, list])),
    jarsByListId,
    billIds: new Set(bills.map(({ id }) => id)),
    savedMinorByGoalId,
  };
}

function getDateProblem(dates: readonly (IsoDate | null)[]): string | null {
  return dates.every((date) => date === null || isInRange(date, VALID_DATE_RANGE))
    ? null
    : DATE_PROBLEM;
}

function containsJarIds(jars: readonly Jar[], jarIds: readonly string[]): boolean {
  return jarIds.every((jarId) => jars.some(({ id }) => id === jarId));
}

function getListProblem(list: MoneyList, index: JournalIndex): string | null {
  const jars = index.jarsByListId.get(list.id) ?? [];
  if (new Set(jars.map(({ order }) => order)).size < jars.length) return "has two jars in one spot";

  if (list.jarPlan !== "none") {
    const percents = getPlanJars(list.jarPlan, jars).map((jar) => jar.targetPercent);
    if (percents.length < JAR_COUNT_BY_PLAN[list.jarPlan]) return "is missing some of its jars";
    if (sumValues(percents) !== 100) return "has jars that don’t add up to 100%";
  }
  const pastJarIds = list.jarPlanHistory.flatMap((item) => Object.keys(item.percentByJarId ?? {}));
  if (!containsJarIds(jars, pastJarIds)) return "is missing some of its jars";

  if (list.coverType === "photo" && !photoRefSchema.safeParse(list.coverRef).success)
    return "has a cover that isn’t a photo";

  const endDates = [...list.settingsHistory, ...list.jarPlanHistory].map((item) => item.endDate);
  return getDateProblem([list.startDate, list.archivedDate, ...endDates]);
}

function getEntryProblem(entry: Entry, index: JournalIndex): string | null {
  const jars = index.jarsByListId.get(entry.listId);
  if (!jars) return MISSING_LIST_PROBLEM;

  if (!containsJarIds(jars, getReferencedJarIds(entry)))
    return "uses a jar that its list doesn’t have";
  if (entry.billId !== null && !index.billIds.has(entry.billId))
    return "pays a bill that’s missing";
  return getDateProblem([entry.date, entry.billDueDate]);
}

function getJarProblem(jar: Jar, index: JournalIndex): string | null {
  return index.listById.has(jar.listId) ? null : MISSING_LIST_PROBLEM;
}

function getGoalProblem(goal: Goal, index: JournalIndex): string | null {
  return (index.savedMinorByGoalId.get(goal.id) ?? 0) < 0 ? "has more taken out than put in" : null;
}

function getContributionProblem(
  contribution: GoalContribution,
  index: JournalIndex,
): string | null {
  return index.savedMinorByGoalId.has(contribution.goalId)
    ? null
    : "belongs to a goal that’s missing";
}

function getBillProblem(bill: Bill, index: JournalIndex): string | null {
  if (bill.listId !== null) {
    const list = index.listById.get(bill.listId);
    if (!list) return MISSING_LIST_PROBLEM;
    if (list.currency !== bill.currency) return "isn’t in its list’s currency";
  }
  return getDateProblem([bill.firstDueDate]);
}

/**
 * Checks the rules that span records, which the schemas cannot. Returns a sentence about the first
 * violation, or null.
 */
export function findIntegrityProblem(journal: Journal): string | null {
  const index = buildIndex(journal);

  function checkRecords<T extends { id: string }>(
    name: CollectionName,
    records: readonly T[],
    getProblem?: (record: T, index: JournalIndex) => string | null,
  ): string | null {
    const visitedIds = new Set<string>();
    for (const [recordIndex, record] of records.entries()) {
      const problem = visitedIds.has(record.id) ? "is in there twice" : getProblem?.(record, index);
      if (problem) return formatRecordProblem(journal, name, recordIndex, problem);
      visitedIds.add(record.id);
    }
    return null;
  }

  const { pinnedListId } = journal.preferences;
  const isPinValid = pinnedListId === null || index.listById.has(pinnedListId);
  const progressKeys = journal.progress.map(({ contentId }) => ({ id: contentId }));
  return (
    checkRecords("jars", journal.jars, getJarProblem) ??
    checkRecords("lists", journal.lists, getListProblem) ??
    checkRecords("entries", journal.entries, getEntryProblem) ??
    checkRecords("contributions", journal.contributions, getContributionProblem) ??
    checkRecords("goals", journal.goals, getGoalProblem) ??
    checkRecords("bills", journal.bills, getBillProblem) ??
    checkRecords("progress", progressKeys) ??
    (isPinValid ? null : "The pinned list is missing.")
  );
}
