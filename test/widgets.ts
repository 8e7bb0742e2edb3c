import type { Journal } from "@/domain/schemas/journal";
import type { Settings } from "@/domain/schemas/settings";
import { journalReplaced } from "@/store/actions";
import { rootReducer } from "@/store/rootReducer";
import { settingsChanged } from "@/store/slices/settings";
import { buildWidgetSnapshot } from "@/widgets/buildSnapshot";

import { buildJournal, buildList, buildPurchase, US_LOCALE } from "./builders";

export const SUNDAY = "2027-01-10";

/** Has 3.00 left on `SUNDAY`, the last day of its first period. */
export const WIDGET_JOURNAL = {
  lists: [buildList()],
  entries: [buildPurchase({ amountMinor: 1700, date: "2027-01-05" })],
};

export function buildState(journal: Partial<Journal>, settings: Partial<Settings> = {}) {
  const state = rootReducer(undefined, journalReplaced(buildJournal(journal)));
  return rootReducer(state, settingsChanged(settings));
}

/** Returns the snapshot that the app publishes on `SUNDAY`. */
export function buildSnapshot(
  journal: Partial<Journal> = WIDGET_JOURNAL,
  settings?: Partial<Settings>,
) {
  return buildWidgetSnapshot(buildState(journal, settings), SUNDAY, US_LOCALE);
}
