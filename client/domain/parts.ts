import { sumValues } from "./arithmetic";
import { filterEntriesByRange, getSignedAmount } from "./entries";
import type { Period } from "./ledger";
import { PARTS, type Entry, type Part } from "./schemas/entry";
import type { ListSettings } from "./schemas/list";

export const PART_LABELS: Record<Part, string> = {
  essentials: "Essentials",
  fun: "Fun",
  later: "Later",
};

interface PartBalance {
  part: Part;
  /** The split amount plus the period's top-ups for the part. */
  availableMinor: number;
  remainingMinor: number;
}

export interface PartBreakdown {
  parts: PartBalance[];
  /** The opening amount and the entries without a part. Completes the period's remaining amount. */
  unassignedMinor: number;
  /** The share of `unassignedMinor` that is neither the opening amount nor an adjustment. */
  unassignedEntriesMinor: number;
}

/** Returns the split amounts in `PARTS` order. */
export function getSplitAmounts(settings: ListSettings): number[] {
  return [settings.splitEssentialsMinor, settings.splitFunMinor, settings.splitLaterMinor];
}

export function getPartBreakdown(period: Period, entries: readonly Entry[]): PartBreakdown {
  const periodEntries = filterEntriesByRange(entries, period);
  const splitAmounts = getSplitAmounts(period.settings);
  const parts = PARTS.map((part, index) => {
    const signedAmounts = periodEntries.filter((entry) => entry.part === part).map(getSignedAmount);
    return {
      part,
      availableMinor: splitAmounts[index] + sumValues(signedAmounts.filter((amount) => amount > 0)),
      remainingMinor: splitAmounts[index] + sumValues(signedAmounts),
    };
  });
  const unassignedMinor =
    period.remainingMinor - sumValues(parts.map((part) => part.remainingMinor));
  return {
    parts,
    unassignedMinor,
    unassignedEntriesMinor: unassignedMinor - period.openingMinor - period.adjustmentMinor,
  };
}
