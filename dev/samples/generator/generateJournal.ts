import { addDays, getDayOffset, getDayOfMonth, getWeekStart, type IsoDate } from "@/domain/dates";
import { compareEntries } from "@/domain/entries";
import { MIN_START_DATE } from "@/domain/limits";
import type { Jar } from "@/domain/schemas/jar";
import type { Journal } from "@/domain/schemas/journal";
import type { JarPlan, MoneyList } from "@/domain/schemas/list";

import { buildList, LIST_ID } from "../builders";
import { buildTypicalJournal } from "../typicalJournal";
import { generateEntry } from "./generateEntry";
import { generateNonLatinNote, generateNote } from "./notes";
import { SeededRandom } from "./SeededRandom";

export interface JournalOptions {
  seed: number;
  entryCount: number;
  listCount?: number;
  jarPlan?: JarPlan;
  isDailySince2000?: boolean;
  /** How many of the entries are concentrated in the month of `today`. */
  currentMonthEntryCount?: number;
  hasNonLatinNotes?: boolean;
}

/** 10,000 entries span ten years. A larger journal has more entries a day instead. */
const MAX_DAY_COUNT = 3650;
const ENTRIES_PER_DAY = 10_000 / MAX_DAY_COUNT;
/** Slightly above the mean net cost of an entry. */
const ALLOWANCE_PER_ENTRY_MINOR = 320;

const JAR_PERCENTS: Record<JarPlan, Record<string, number>> = {
  none: {},
  three: { Spend: 50, Save: 30, Give: 20 },
  five: { Spend: 40, Save: 25, Give: 15, Learn: 13, Play: 7 },
};

function generateJars(random: SeededRandom, list: MoneyList): Jar[] {
  return Object.entries(JAR_PERCENTS[list.jarPlan]).map(([name, targetPercent], order) => ({
    id: random.generateId(),
    listId: list.id,
    name,
    targetPercent,
    order,
  }));
}

/** Returns `dateCount` dates, newest first, evenly spread over the last `dayCount` days. */
function distributeDates(today: IsoDate, dateCount: number, dayCount: number): IsoDate[] {
  return Array.from({ length: dateCount }, (_, index) =>
    addDays(today, -Math.floor((index * dayCount) / dateCount)),
  );
}

/** Returns a journal that ends on `today`. The first list has the id `LIST_ID`. */
export function generateJournal(
  today: IsoDate,
  {
    seed,
    entryCount,
    listCount = 1,
    jarPlan = "three",
    isDailySince2000 = false,
    currentMonthEntryCount = 0,
    hasNonLatinNotes = false,
  }: JournalOptions,
): Journal {
  const random = new SeededRandom(seed);
  const dayCount = isDailySince2000
    ? getDayOffset(MIN_START_DATE, today)
    : Math.min(Math.ceil(entryCount / ENTRIES_PER_DAY), MAX_DAY_COUNT);
  const dailyMinor = Math.ceil((entryCount * ALLOWANCE_PER_ENTRY_MINOR) / dayCount / listCount);
  const schedule: Partial<MoneyList> = isDailySince2000
    ? {
        interval: "daily",
        resetWeekday: null,
        startDate: MIN_START_DATE,
        allowanceMinor: dailyMinor,
      }
    : { startDate: getWeekStart(addDays(today, -dayCount), 1), allowanceMinor: dailyMinor * 7 };

  const lists = Array.from({ length: listCount }, (_, index) => {
    const identity =
      index === 0 ? { id: LIST_ID } : { id: random.generateId(), name: `List ${index + 1}` };
    return buildList({ ...schedule, ...identity, jarPlan });
  });
  const jarsByListIndex = lists.map((list) => generateJars(random, list));
  const entries = [
    ...distributeDates(today, currentMonthEntryCount, getDayOfMonth(today)),
    ...distributeDates(today, entryCount - currentMonthEntryCount, dayCount),
  ].map((date) => {
    const listIndex = random.generateInteger(0, listCount - 1);
    const note = hasNonLatinNotes ? generateNonLatinNote(random) : generateNote(random);
    const fields = { listId: lists[listIndex].id, date, note };
    return generateEntry(random, fields, jarsByListIndex[listIndex]);
  });

  return {
    ...buildTypicalJournal(today),
    lists,
    jars: jarsByListIndex.flat(),
    entries: entries.sort(compareEntries),
  };
}
