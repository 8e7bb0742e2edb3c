import { getDayOffset, toIsoDate, type IsoDate } from "../dates";
import type { CollectionName } from "./collections";
import { formatShortDate } from "../format/dateFormat";
import { capitalizeText, formatCount } from "../format/text";
import type { Journal } from "../schemas/journal";

const RECORD_LABELS: Record<CollectionName, string> = {
  lists: "list",
  entries: "entry",
  jars: "jar",
  goals: "goal",
  contributions: "goal entry",
  bills: "bill",
  progress: "lesson or guide",
};

const MAX_RELATIVE_DAY_COUNT = 30;

/** Returns "Entry 3 is in there twice." `index` starts at 0. */
export function formatRecordProblem(name: CollectionName, index: number, problem: string): string {
  return `${capitalizeText(RECORD_LABELS[name])} ${index + 1} ${problem}.`;
}

/** Returns "2 lists, 19 entries and 1 goal". */
export function describeJournal(journal: Journal, photoCount = 0): string {
  const { lists, entries, goals, bills, progress } = journal;
  const items = [
    formatCount(lists.length, "list"),
    formatCount(entries.length, "entry", "entries"),
    goals.length > 0 && formatCount(goals.length, "goal"),
    bills.length > 0 && formatCount(bills.length, "bill"),
    photoCount > 0 && formatCount(photoCount, "photo"),
    progress.length > 0 && "your reading progress",
  ].filter(Boolean);
  return `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

export function formatCreationDate({ createdAt }: { createdAt: string }, today: IsoDate): string {
  return formatShortDate(toIsoDate(new Date(createdAt)), today);
}

/** Returns "Not yet", "Today", "Yesterday", "3 days ago" or a date. */
export function formatLastBackup(lastBackupDate: IsoDate | null, today: IsoDate): string {
  if (lastBackupDate === null) return "Not yet";
  const dayCount = getDayOffset(lastBackupDate, today);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return dayCount > 1 && dayCount <= MAX_RELATIVE_DAY_COUNT
    ? `${dayCount} days ago`
    : formatShortDate(lastBackupDate, today);
}
