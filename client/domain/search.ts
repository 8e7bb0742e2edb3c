import { isInRange, type DateRange } from "./dates";
import { isCountedTopUp } from "./entries";
import { parseAmount } from "./money";
import type { Entry, EntryType, Part } from "./schemas/entry";
import { normalizeSearchText } from "./searchText";
import { isSpending } from "./spending";

export interface EntryFilters {
  type?: EntryType;
  part?: Part;
  range?: DateRange;
}

interface SearchOptions extends EntryFilters {
  query: string;
  currency: string;
  decimalSeparator: string;
}

export interface EntryTotals {
  spentMinor: number;
  topUpMinor: number;
  transferredMinor: number;
}

/** Notes repeat, so each distinct one is normalized once instead of on every key press. */
const normalizedNoteCache = new Map<string, string>();

function containsAllTerms(entry: Entry, terms: readonly string[]): boolean {
  let note = normalizedNoteCache.get(entry.note);
  if (note === undefined) {
    note = normalizeSearchText(entry.note);
    normalizedNoteCache.set(entry.note, note);
  }
  // An indexed loop allocates no closure or iterator per entry, which matters without a JIT.
  for (let index = 0; index < terms.length; index++) {
    if (!note.includes(terms[index])) return false;
  }
  return true;
}

/** Returns the positive amount that `query` spells, or null. A sign, as rows display it, is ignored. */
function parseQueryAmount({ query, currency, decimalSeparator }: SearchOptions): number | null {
  const result = parseAmount(query.replace(/^\s*[-+−]/, ""), currency, decimalSeparator);
  return result.ok && result.amountMinor > 0 ? result.amountMinor : null;
}

/**
 * Returns the entries, in their given order, that pass every filter and whose note contains every
 * word of `query` or whose amount equals it.
 */
export function searchEntries(entries: readonly Entry[], options: SearchOptions): Entry[] {
  const { query, type, part, range } = options;
  const terms = normalizeSearchText(query).split(" ").filter(Boolean);
  const amountMinor = parseQueryAmount(options);

  return entries.filter(
    (entry) =>
      (!type || entry.type === type) &&
      (!part || entry.part === part) &&
      (!range || isInRange(entry.date, range)) &&
      (terms.length === 0 || entry.amountMinor === amountMinor || containsAllTerms(entry, terms)),
  );
}

/** Adjustments are in none of the totals. */
export function getEntryTotals(entries: readonly Entry[]): EntryTotals {
  const totals = { spentMinor: 0, topUpMinor: 0, transferredMinor: 0 };
  for (const entry of entries) {
    if (isSpending(entry)) totals.spentMinor += entry.amountMinor;
    else if (entry.type === "transfer") totals.transferredMinor += entry.amountMinor;
    else if (isCountedTopUp(entry)) totals.topUpMinor += entry.amountMinor;
  }
  return totals;
}
