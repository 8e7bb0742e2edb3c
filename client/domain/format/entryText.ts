import { getSignedAmount } from "../entries";
import type { Locale } from "../locale";
import { formatAmount } from "./moneyFormat";
import { PART_LABELS } from "../parts";
import type { Entry, EntryType } from "../schemas/entry";
import type { Jar } from "../schemas/jar";

export const ENTRY_TYPE_LABELS: Record<EntryType, string> = {
  purchase: "Purchase",
  topup: "Top-up",
  note: "Note",
  transfer: "Transfer",
};

export function getJarName(jars: readonly Jar[], jarId: string | null): string {
  return jars.find(({ id }) => id === jarId)?.name ?? "";
}

/** Returns "Spend → Save". */
export function formatTransferRoute(entry: Entry, jars: readonly Jar[]): string {
  return `${getJarName(jars, entry.fromJarId)} → ${getJarName(jars, entry.toJarId)}`;
}

export function getKindLabel(entry: Entry): string {
  return entry.isAdjustment ? "Wallet match" : ENTRY_TYPE_LABELS[entry.type];
}

export function getEntryTitle(entry: Entry): string {
  return entry.note || getKindLabel(entry);
}

function getJarLabel(entry: Entry, jars: readonly Jar[]): string | null {
  if (entry.type === "transfer") return formatTransferRoute(entry, jars);
  if (entry.allocations) return "Shared across jars";
  return entry.jarId && `${getJarName(jars, entry.jarId)} jar`;
}

/** Returns the line under the title, such as "Fun · Spend jar". It can be empty. */
export function getEntryDetails(entry: Entry, jars: readonly Jar[]): string {
  const needsKind = entry.note !== "" && (entry.type !== "purchase" || entry.isAdjustment);
  return [
    needsKind && getKindLabel(entry),
    entry.billDueDate && "Bill",
    entry.part && PART_LABELS[entry.part],
    getJarLabel(entry, jars),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function formatEntryAmount(entry: Entry, currency: string, locale: Locale): string {
  if (entry.type === "note") return "";
  if (entry.type === "transfer") return formatAmount(entry.amountMinor, currency, locale);
  return formatAmount(getSignedAmount(entry), currency, locale, { showPlusSign: true });
}
