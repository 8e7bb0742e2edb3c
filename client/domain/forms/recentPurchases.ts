import { isBillPayment } from "../bills";
import type { Entry } from "../schemas/entry";
import { isSpending } from "../spending";

const SCANNED_ENTRY_COUNT = 100;
const MAX_RESULT_COUNT = 6;

/** Returns the latest purchases that have a note, newest first, each note and amount once. */
export function getRecentPurchases(sortedEntries: readonly Entry[]): Entry[] {
  const purchaseByKey = new Map<string, Entry>();
  for (const entry of sortedEntries.slice(-SCANNED_ENTRY_COUNT).reverse()) {
    const key = `${entry.amountMinor} ${entry.note.toLowerCase()}`;
    const isRepeatable = isSpending(entry) && entry.note !== "" && !isBillPayment(entry);
    if (isRepeatable && !purchaseByKey.has(key)) purchaseByKey.set(key, entry);
  }
  return [...purchaseByKey.values()].slice(0, MAX_RESULT_COUNT);
}
