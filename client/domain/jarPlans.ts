import { addDays, type IsoDate } from "./dates";
import { createEntry } from "./entries";
import { getCurrentPercents, getJarBalances, type JarBalances } from "./jars";
import { MAX_AMOUNT_MINOR } from "./limits";
import type { Entry } from "./schemas/entry";
import type { Jar } from "./schemas/jar";
import type { JarPlan, MoneyList } from "./schemas/list";

export type ActiveJarPlan = Exclude<JarPlan, "none">;

export interface JarLedger {
  list: MoneyList;
  /** In display order. */
  jars: readonly Jar[];
  entries: readonly Entry[];
}

export interface JarPlanEdit {
  plan: ActiveJarPlan;
  /** One per jar of `plan`. They total 100. */
  percents: readonly number[];
  /** The jar that settles the balances of the jars that leave the plan. */
  settlementJarIndex: number;
}

/** The identity of every record that a plan change can create. Arrays are indexed by jar order. */
export interface JarPlanIdentity {
  jarIds: string[];
  transferIds: string[];
  createdAt: string;
}

/** The records to commit as one transaction, and the balances that result. */
export interface JarPlanChange {
  list: MoneyList;
  jars: Jar[];
  transfers: Entry[];
  balances: JarBalances;
}

export const DEFAULT_JAR_NAMES = ["Spend", "Save", "Give", "Learn", "Rainy day"];
export const DEFAULT_PERCENTS: Record<ActiveJarPlan, number[]> = {
  three: [50, 30, 20],
  five: [40, 20, 10, 10, 20],
};

export function createJarPlanIdentity(
  generateId: () => string,
  createdAt: string,
): JarPlanIdentity {
  return {
    jarIds: DEFAULT_JAR_NAMES.map(() => generateId()),
    transferIds: DEFAULT_JAR_NAMES.map(() => generateId()),
    createdAt,
  };
}

/** Returns `jarPlanHistory` ending yesterday, with the plan that was in force on that day. */
function getSupersededPlans(
  list: MoneyList,
  jars: readonly Jar[],
  today: IsoDate,
): MoneyList["jarPlanHistory"] {
  const endDate = addDays(today, -1);
  // An item covers yesterday after an earlier change today, or after the user traveled west.
  const coveringItem = list.jarPlanHistory.find((item) => item.endDate >= endDate);
  return [
    ...list.jarPlanHistory.filter((item) => item.endDate < endDate),
    { percentByJarId: getCurrentPercents(list, jars), ...coveringItem, endDate },
  ];
}

function applyPercents(
  { list, jars }: JarLedger,
  percents: readonly number[],
  { jarIds }: JarPlanIdentity,
): Jar[] {
  return Array.from({ length: Math.max(jars.length, percents.length) }, (_, order) => ({
    id: jarIds[order],
    listId: list.id,
    name: DEFAULT_JAR_NAMES[order],
    ...jars.at(order),
    order,
    targetPercent: percents.at(order) ?? 0,
  }));
}

/** Adds the transfers that bring each jar outside the new plan to 0. */
function closeRemovedJars(
  change: JarPlanChange,
  edit: JarPlanEdit,
  { transferIds, createdAt }: JarPlanIdentity,
  today: IsoDate,
): JarPlanChange {
  const settlementJarId = change.jars[edit.settlementJarIndex].id;
  const balances = { ...change.balances };
  const transfers: Entry[] = [];

  for (const { id, listId, order } of change.jars.slice(edit.percents.length)) {
    if (balances[id] === 0) continue;
    // A balance above the entry limit stays visible in its jar, from where it can be moved.
    const amountMinor = Math.min(Math.abs(balances[id]), MAX_AMOUNT_MINOR);
    const [fromJarId, toJarId] = balances[id] > 0 ? [id, settlementJarId] : [settlementJarId, id];
    balances[fromJarId] -= amountMinor;
    balances[toJarId] += amountMinor;
    transfers.push(
      createEntry({
        id: transferIds[order],
        listId,
        type: "transfer",
        amountMinor,
        date: today,
        fromJarId,
        toJarId,
        createdAt,
      }),
    );
  }
  return { ...change, transfers, balances };
}

/** Applies `edit` from the current period. Earlier periods keep the plan that they had. */
export function applyJarPlanEdit(
  ledger: JarLedger,
  edit: JarPlanEdit,
  identity: JarPlanIdentity,
  today: IsoDate,
): JarPlanChange {
  const switchesPlan = edit.plan !== ledger.list.jarPlan;
  const changesPercents =
    switchesPlan ||
    edit.percents.some((percent, index) => percent !== ledger.jars[index].targetPercent);
  const list = changesPercents
    ? {
        ...ledger.list,
        jarPlan: edit.plan,
        jarPlanHistory: getSupersededPlans(ledger.list, ledger.jars, today),
      }
    : ledger.list;
  const jars = applyPercents(ledger, edit.percents, identity);
  const balances = getJarBalances(list, jars, ledger.entries, today);

  const change = { list, jars, transfers: [], balances };
  return switchesPlan ? closeRemovedJars(change, edit, identity, today) : change;
}

/** The jars stay stored, so that History can still name them. */
export function disableJarPlan(list: MoneyList, jars: readonly Jar[], today: IsoDate): MoneyList {
  return { ...list, jarPlan: "none", jarPlanHistory: getSupersededPlans(list, jars, today) };
}
