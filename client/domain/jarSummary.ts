import { allocateByPlan } from "./allocations";
import { getFillRatio, sumValues } from "./arithmetic";
import { getPlanJars, getVisibleJars, type JarBalances } from "./jars";
import type { Entry } from "./schemas/entry";
import type { Jar } from "./schemas/jar";
import type { JarPlan } from "./schemas/list";

export interface JarSummary extends Jar {
  balanceMinor: number;
  /** The jar's share of the positive balances, from 0 to 1. */
  fillRatio: number;
  /** The jar's share of each allowance. Null for a jar outside the plan. */
  allowanceShareMinor: number | null;
}

const RECENT_ENTRY_COUNT = 3;

export function getJarSummaries(
  plan: JarPlan,
  jars: readonly Jar[],
  balances: JarBalances,
  allowanceMinor: number,
): JarSummary[] {
  const positiveTotalMinor = sumValues(Object.values(balances).filter((balance) => balance > 0));
  const allowanceShares = allocateByPlan(allowanceMinor, getPlanJars(plan, jars));
  return getVisibleJars(plan, jars, balances).map((jar, index) => ({
    ...jar,
    balanceMinor: balances[jar.id],
    fillRatio: getFillRatio(balances[jar.id], positiveTotalMinor),
    allowanceShareMinor: allowanceShares.at(index)?.amountMinor ?? null,
  }));
}

/** Returns the latest transfers and shared top-ups, newest first. */
export function getRecentJarEntries(sortedEntries: readonly Entry[]): Entry[] {
  return sortedEntries
    .filter(({ type, allocations }) => type === "transfer" || (type === "topup" && allocations))
    .slice(-RECENT_ENTRY_COUNT)
    .reverse();
}
