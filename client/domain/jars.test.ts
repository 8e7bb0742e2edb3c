import {
  buildList,
  buildPurchase,
  buildThreeJars,
  buildTopUp,
  buildTransfer,
  GIVE_JAR_ID,
  SAVE_JAR_ID,
  SPEND_JAR_ID,
} from "@test/builders";

import { allocateByPlan } from "./allocations";
import { getJarBalances, getPlanPercents } from "./jars";
import type { Entry } from "./schemas/entry";
import type { MoneyList } from "./schemas/list";

const transfer = buildTransfer({ amountMinor: 400, date: "2027-01-12" });

function getBalances(entries: Entry[], today: string, listFields: Partial<MoneyList> = {}) {
  const list = buildList({ jarPlan: "three", startDate: "2027-01-11", ...listFields });
  return Object.values(getJarBalances(list, buildThreeJars(), entries, today));
}

it("moves a transfer between two jars", () => {
  expect(getBalances([transfer], "2027-01-12")).toEqual([600, 1000, 400]);
});

it("adds the next allowance to the carried balances", () => {
  expect(getBalances([transfer], "2027-01-19")).toEqual([1600, 1600, 800]);
});

it("starts the jars fresh with carry-over off", () => {
  expect(getBalances([transfer], "2027-01-19", { carryOver: false })).toEqual([1000, 600, 400]);
});

it("splits the whole remaining amount when a plan is switched on", () => {
  const entries = [buildPurchase({ amountMinor: 2699, date: "2027-01-12" })];
  const jarPlanHistory = [{ endDate: "2027-01-19", percentByJarId: null }];

  expect(getBalances(entries, "2027-01-20", { jarPlanHistory })).toEqual([650, 390, 261]);
});

it("uses the superseded percentages for earlier periods", () => {
  const percentByJarId = { [SPEND_JAR_ID]: 0, [SAVE_JAR_ID]: 100, [GIVE_JAR_ID]: 0 };
  const jarPlanHistory = [{ endDate: "2027-01-19", percentByJarId }];

  expect(getBalances([], "2027-01-20", { jarPlanHistory })).toEqual([1000, 2600, 400]);
});

it("lets a purchase overspend its jar", () => {
  const entries = [buildPurchase({ amountMinor: 500, date: "2027-01-12", jarId: GIVE_JAR_ID })];

  expect(getBalances(entries, "2027-01-12")).toEqual([1000, 600, -100]);
});

it("counts a shared top-up once", () => {
  const entries = [
    buildTopUp({
      amountMinor: 500,
      date: "2027-01-12",
      allocations: allocateByPlan(500, buildThreeJars()),
    }),
  ];

  expect(getBalances(entries, "2027-01-12")).toEqual([1250, 750, 500]);
});

it("holds nothing before the list starts", () => {
  expect(getBalances([], "2027-01-10")).toEqual([0, 0, 0]);
});

it.each([
  ["2027-01-10", null],
  ["2027-01-11", { [SPEND_JAR_ID]: 50, [SAVE_JAR_ID]: 30, [GIVE_JAR_ID]: 20 }],
])("returns the plan in force at the end of the period that contains %s", (date, expected) => {
  const list = buildList({
    jarPlan: "three",
    jarPlanHistory: [{ endDate: "2027-01-12", percentByJarId: null }],
  });

  expect(getPlanPercents(list, buildThreeJars(), date)).toEqual(expected);
});
