import { unparse } from "papaparse";

import { compareEntries } from "./entries";
import { formatTransferRoute, getKindLabel, getJarName } from "./format/entryText";
import { formatPlainAmount } from "./format/moneyFormat";
import type { Entry } from "./schemas/entry";
import type { Jar } from "./schemas/jar";
import type { MoneyList } from "./schemas/list";

const COLUMN_NAMES = ["date", "type", "amount", "part", "jar", "note"];
/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
/** papaparse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r\n]/;

function formatJarCell(entry: Entry, jars: readonly Jar[]): string {
  if (entry.type === "transfer") return formatTransferRoute(entry, jars);
  if (!entry.allocations) return getJarName(jars, entry.jarId);
  return entry.allocations
    .filter(({ amountMinor }) => amountMinor > 0)
    .map(({ jarId }) => getJarName(jars, jarId))
    .join(" + ");
}

/** The type cell does not distinguish an adjustment from spending, so the note cell does. */
function formatNoteCell(entry: Entry): string {
  return entry.isAdjustment
    ? [getKindLabel(entry), entry.note].filter(Boolean).join(": ")
    : entry.note;
}

/** Returns the list's entries as CSV, oldest first. */
export function buildCsv(list: MoneyList, jars: readonly Jar[], entries: readonly Entry[]): string {
  const rows = [...entries]
    .sort(compareEntries)
    .map((entry) => [
      entry.date,
      entry.type,
      formatPlainAmount(entry.amountMinor, list.currency, "."),
      entry.part ?? "",
      formatJarCell(entry, jars),
      formatNoteCell(entry),
    ]);
  return BYTE_ORDER_MARK + unparse([COLUMN_NAMES, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
