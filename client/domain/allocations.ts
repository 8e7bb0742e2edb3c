import { splitByPercents, splitByWeights } from "./arithmetic";
import type { IsoDate } from "./dates";
import { getPlanPercents, sortJars, type JarBalances } from "./jars";
import type { Allocation } from "./schemas/entry";
import type { Jar } from "./schemas/jar";
import type { MoneyList } from "./schemas/list";

/** Splits a shared top-up by the percentages of `planJars`. */
export function allocateByPlan(amountMinor: number, planJars: readonly Jar[]): Allocation[] {
  const shares = splitByPercents(
    amountMinor,
    planJars.map((jar) => jar.targetPercent),
  );
  return planJars.map((jar, index) => ({ jarId: jar.id, amountMinor: shares[index] }));
}

/** Returns the plan's jars with their percentages in the period of `date`. Empty without a plan. */
export function getPlanJarsOn(list: MoneyList, jars: readonly Jar[], date: IsoDate): Jar[] {
  const percents = getPlanPercents(list, jars, date) ?? {};
  return sortJars(jars)
    .filter(({ id }) => id in percents)
    .map((jar) => ({ ...jar, targetPercent: percents[jar.id] }));
}

/** Splits a downward adjustment in proportion to the positive balances. Null if there are none. */
export function allocateByBalance(amountMinor: number, balances: JarBalances): Allocation[] | null {
  const jarIds = Object.keys(balances).filter((jarId) => balances[jarId] > 0);
  if (jarIds.length === 0) return null;
  const shares = splitByWeights(
    amountMinor,
    jarIds.map((jarId) => balances[jarId]),
  );
  return jarIds.map((jarId, index) => ({ jarId, amountMinor: shares[index] }));
}
