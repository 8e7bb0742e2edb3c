import { splitByPercents, splitByWeights } from "./arithmetic";
import type { JarBalances } from "./jars";
import type { Allocation } from "./schemas/entry";
import type { Jar } from "./schemas/jar";

/** Splits a shared top-up by the percentages of `planJars`. */
export function allocateByPlan(amountMinor: number, planJars: readonly Jar[]): Allocation[] {
  const shares = splitByPercents(
    amountMinor,
    planJars.map((jar) => jar.targetPercent),
  );
  return planJars.map((jar, index) => ({ jarId: jar.id, amountMinor: shares[index] }));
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
