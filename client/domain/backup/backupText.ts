import { format } from "date-fns/format";

import { getDayOffset, toIsoDate, type IsoDate } from "../dates";
import { formatShortDate } from "../format/dateFormat";
import { formatCount } from "../format/text";
import { formatTime } from "../reminders";
import type { Journal } from "../schemas/journal";

const MAX_RELATIVE_DAY_COUNT = 30;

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

/** Returns "14 Jan at 3:05 pm" in the device's time zone. */
export function formatTimestamp(
  timestamp: string,
  today: IsoDate,
  uses24HourClock: boolean,
): string {
  const instant = new Date(timestamp);
  const time = formatTime(format(instant, "HH:mm"), uses24HourClock);
  return `${formatShortDate(toIsoDate(instant), today)} at ${time}`;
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
