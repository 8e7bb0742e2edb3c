import { splitByPercents } from "./arithmetic";
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  isInRange,
  type DateRange,
  type IsoDate,
} from "./dates";
import { getSignedAmount } from "./entries";
import { getBalanceDate, getCarryOverChain, getPeriod } from "./ledger";
import { countStartedPeriods, getPeriodRange, getSettingsRanges } from "./periods";
import type { Entry } from "./schemas/entry";
import type { Jar } from "./schemas/jar";
import type { JarPlan, MoneyList } from "./schemas/list";

/** Minor units by jar id. */
export type JarBalances = Record<string, number>;

/** Null for a range without a plan. */
type PlanPercents = Record<string, number> | null;

interface PlanRange extends DateRange {
  percents: PlanPercents;
}

export const JAR_COUNT_BY_PLAN: Record<JarPlan, number> = { none: 0, three: 3, five: 5 };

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

/** Divides `range`, which consists of whole periods, by the plan in force at each period's end. */
function listPlanRanges(list: MoneyList, jars: readonly Jar[], range: DateRange): PlanRange[] {
  const planRanges: PlanRange[] = [];
  let { startDate } = range;
  for (const item of list.jarPlanHistory) {
    const nextStartDate = getPeriodRange(list, addDays(item.endDate, 1)).startDate;
    const endDate = getEarlierDate(addDays(nextStartDate, -1), range.endDate);
    planRanges.push({ startDate, endDate, percents: item.percentByJarId });
    startDate = getLaterDate(startDate, nextStartDate);
  }
  planRanges.push({ startDate, endDate: range.endDate, percents: getCurrentPercents(list, jars) });
  return planRanges.filter((planRange) => planRange.startDate <= planRange.endDate);
}

/** Returns the plan of the period that contains `date`. */
export function getPlanPercents(
  list: MoneyList,
  jars: readonly Jar[],
  date: IsoDate,
): PlanPercents {
  return listPlanRanges(list, jars, getPeriodRange(list, date))[0].percents;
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
 * Returns the money that no entry assigns to a jar, for the periods of `range`. Periods in which that
 * is only the allowance are counted, not enumerated, so the cost does not depend on the list's age.
 */
function listUnassignedAmounts(
  list: MoneyList,
  range: DateRange,
  extraMinorByDate: ReadonlyMap<IsoDate, number>,
): { amountMinor: number; periodCount: number }[] {
  return getSettingsRanges(list).flatMap((settingsRange) => {
    const { allowanceMinor } = settingsRange.settings;
    const amountByPeriodNumber = new Map<number, number>();
    for (const [date, extraMinor] of extraMinorByDate) {
      if (!isInRange(date, range) || !isInRange(date, settingsRange)) continue;
      const periodNumber = countStartedPeriods(settingsRange, date);
      const amountMinor = amountByPeriodNumber.get(periodNumber) ?? allowanceMinor;
      amountByPeriodNumber.set(periodNumber, amountMinor + extraMinor);
    }
    const periodCount =
      countStartedPeriods(settingsRange, range.endDate) -
      countStartedPeriods(settingsRange, addDays(range.startDate, -1));
    return [
      { amountMinor: allowanceMinor, periodCount: periodCount - amountByPeriodNumber.size },
      ...[...amountByPeriodNumber.values()].map((amountMinor) => ({ amountMinor, periodCount: 1 })),
    ];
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
  const balanceDate = getBalanceDate(list, today);
  if (jarIds.length === 0 || balanceDate < list.startDate) return balances;

  const { endDate } = getPeriodRange(list, balanceDate);
  const chainStartDate = getCarryOverChain(list, balanceDate).startDate;
  const chainRanges = listPlanRanges(list, jars, { startDate: chainStartDate, endDate });
  // Jars open at 0 after a period without a plan, so earlier periods have no effect.
  const planRanges = chainRanges.slice(chainRanges.findLastIndex(({ percents }) => !percents) + 1);
  if (planRanges.length === 0) return balances;

  const { startDate } = planRanges[0];
  const extraMinorByDate = new Map([[startDate, getPeriod(list, entries, startDate).openingMinor]]);
  for (const entry of entries) {
    const { date } = entry;
    if (date < startDate || date > endDate) continue;
    if (entry.jarId || entry.fromJarId || entry.allocations) applyEntry(balances, entry);
    else extraMinorByDate.set(date, (extraMinorByDate.get(date) ?? 0) + getSignedAmount(entry));
  }

  for (const range of planRanges) {
    const percents = jarIds.map((jarId) => range.percents?.[jarId] ?? 0);
    const unassignedAmounts = listUnassignedAmounts(list, range, extraMinorByDate);
    for (const { amountMinor, periodCount } of unassignedAmounts) {
      splitByPercents(amountMinor, percents).forEach((shareMinor, index) => {
        balances[jarIds[index]] += shareMinor * periodCount;
      });
    }
  }
  return balances;
}
