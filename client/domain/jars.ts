import { splitByPercents, sumValues } from "./arithmetic";
import type { DateRange, IsoDate } from "./dates";
import { compareEntries, filterEntriesByRange, getSignedAmount } from "./entries";
import { getBalanceDate, getCarryOverChain, getPeriod } from "./ledger";
import { listPeriodRanges } from "./periods";
import type { Entry } from "./schemas/entry";
import type { Jar } from "./schemas/jar";
import type { JarPlan, MoneyList } from "./schemas/list";

/** Minor units by jar id. */
export type JarBalances = Record<string, number>;

/** Null for a range without a plan. */
type PlanPercents = Record<string, number> | null;

const JAR_COUNT_BY_PLAN: Record<JarPlan, number> = { none: 0, three: 3, five: 5 };

export function sortJars(jars: readonly Jar[]): Jar[] {
  return [...jars].sort((first, second) => first.order - second.order);
}

/** Returns the jars that `plan` uses, in display order. The others remain stored for History. */
export function getPlanJars(plan: JarPlan, jars: readonly Jar[]): Jar[] {
  return sortJars(jars).slice(0, JAR_COUNT_BY_PLAN[plan]);
}

/** Returns the plan's jars, followed by any other jar whose balance is not 0. */
export function getVisibleJars(plan: JarPlan, jars: readonly Jar[], balances: JarBalances): Jar[] {
  return sortJars(jars).filter(
    (jar, index) => index < JAR_COUNT_BY_PLAN[plan] || balances[jar.id] !== 0,
  );
}

export function getCurrentPercents(list: MoneyList, jars: readonly Jar[]): PlanPercents {
  if (list.jarPlan === "none") return null;
  return Object.fromEntries(
    getPlanJars(list.jarPlan, jars).map((jar) => [jar.id, jar.targetPercent]),
  );
}

function getPeriodPercents(
  list: MoneyList,
  period: DateRange,
  currentPercents: PlanPercents,
): PlanPercents {
  const historyItem = list.jarPlanHistory.find((item) => item.endDate >= period.endDate);
  return historyItem ? historyItem.percentByJarId : currentPercents;
}

function applyEntry(balances: JarBalances, entry: Entry): void {
  const sign = Math.sign(getSignedAmount(entry));
  if (entry.jarId) balances[entry.jarId] += sign * entry.amountMinor;
  if (entry.fromJarId) balances[entry.fromJarId] -= entry.amountMinor;
  if (entry.toJarId) balances[entry.toJarId] += entry.amountMinor;
  entry.allocations?.forEach((allocation) => {
    balances[allocation.jarId] += sign * allocation.amountMinor;
  });
}

/**
 * Returns each jar's balance in the period that contains `today`. With a plan, the balances total
 * the period's remaining amount. Without one, they are all 0.
 */
export function getJarBalances(
  list: MoneyList,
  jars: readonly Jar[],
  entries: readonly Entry[],
  today: IsoDate,
): JarBalances {
  const jarIds = sortJars(jars).map((jar) => jar.id);
  const balances: JarBalances = Object.fromEntries(jarIds.map((jarId) => [jarId, 0]));
  if (jarIds.length === 0) return balances;

  const balanceDate = getBalanceDate(list, today);
  const currentPercents = getCurrentPercents(list, jars);
  const chainPeriods = listPeriodRanges(list, {
    startDate: getCarryOverChain(list, balanceDate).startDate,
    endDate: balanceDate,
  });
  // Jars open at 0 after a period without a plan, so earlier periods have no effect.
  const periods = chainPeriods.slice(
    chainPeriods.findLastIndex((period) => !getPeriodPercents(list, period, currentPercents)) + 1,
  );
  if (periods.length === 0) return balances;

  const { startDate } = periods[0];
  const { endDate } = periods[periods.length - 1];
  const sortedEntries = filterEntriesByRange(entries, { startDate, endDate }).sort(compareEntries);
  let remainingMinor = getPeriod(list, entries, startDate).openingMinor;
  let entryIndex = 0;

  for (const period of periods) {
    remainingMinor += period.settings.allowanceMinor;
    while (entryIndex < sortedEntries.length && sortedEntries[entryIndex].date <= period.endDate) {
      remainingMinor += getSignedAmount(sortedEntries[entryIndex]);
      applyEntry(balances, sortedEntries[entryIndex]);
      entryIndex += 1;
    }

    const percents = getPeriodPercents(list, period, currentPercents);
    const unassignedMinor = remainingMinor - sumValues(Object.values(balances));
    const shares = splitByPercents(
      unassignedMinor,
      jarIds.map((jarId) => percents?.[jarId] ?? 0),
    );
    jarIds.forEach((jarId, index) => {
      balances[jarId] += shares[index];
    });
  }
  return balances;
}
