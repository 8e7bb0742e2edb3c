import type { Journal } from "@/domain/schemas/journal";
import type { Settings } from "@/domain/schemas/settings";
import { buildWidgetSnapshot } from "@/widgets/buildSnapshot";

import { buildList, buildPurchase, US_LOCALE } from "./builders";
import { buildRootState } from "./stores";

export const SUNDAY = "2027-01-10";

/** Has 3.00 left on `SUNDAY`, the last day of its first period. */
export const WIDGET_JOURNAL = {
  lists: [buildList()],
  entries: [buildPurchase({ amountMinor: 1700, date: "2027-01-05" })],
};

/** Returns the snapshot that the app publishes on `SUNDAY`. */
export function buildSnapshot(
  journal: Partial<Journal> = WIDGET_JOURNAL,
  settings?: Partial<Settings>,
) {
  return buildWidgetSnapshot(buildRootState(journal, settings), SUNDAY, US_LOCALE);
}
