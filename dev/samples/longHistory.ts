import { addDays, listDates, type IsoDate } from "@/domain/dates";
import type { Part } from "@/domain/schemas/entry";
import type { Journal } from "@/domain/schemas/journal";

import { buildJournal, buildList, buildPurchase, buildTopUp } from "./builders";

const RECURRING_PURCHASES: [
  intervalDays: number,
  note: string,
  amountMinor: number,
  part: Part | null,
][] = [
  [4, "Bus", 250, "essentials"],
  [6, "Snack", 150, "fun"],
  [9, "Lunch", 420, "essentials"],
  [11, "Bubble tea", 320, "fun"],
  [23, "Movie ticket", 850, "fun"],
  [37, "Stickers", 199, null],
  [61, "Birthday present", 1400, "later"],
];
const TOP_UP_INTERVAL_DAYS = 29;

/** Returns one list with about five entries a week over the `dayCount` days that end on `today`. */
export function buildLongHistory(today: IsoDate, dayCount: number): Journal {
  const startDate = addDays(today, 1 - dayCount);
  const entries = listDates({ startDate, endDate: today }).flatMap((date, index) => {
    const isDue = (intervalDays: number): boolean => (index + 1) % intervalDays === 0;
    const purchases = RECURRING_PURCHASES.filter(([intervalDays]) => isDue(intervalDays)).map(
      ([, note, amountMinor, part]) => buildPurchase({ date, note, amountMinor, part }),
    );
    return isDue(TOP_UP_INTERVAL_DAYS)
      ? [...purchases, buildTopUp({ date, note: "Dog walking", amountMinor: 500 })]
      : purchases;
  });
  return buildJournal({ lists: [buildList({ startDate })], entries });
}
