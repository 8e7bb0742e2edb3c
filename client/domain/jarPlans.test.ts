import { randomUUID } from "node:crypto";

import { buildList, buildPurchase, buildThreeJars } from "@test/builders";

import {
  applyJarPlanEdit,
  createJarPlanIdentity,
  DEFAULT_PERCENTS,
  disableJarPlan,
  type JarLedger,
  type JarPlanEdit,
} from "./jarPlans";

const threeJarLedger = {
  list: buildList({ jarPlan: "three" }),
  jars: buildThreeJars(),
  entries: [],
};

function editPlan(
  ledger: JarLedger,
  { plan = "three", ...overrides }: Partial<JarPlanEdit>,
  today: string,
) {
  const edit = { plan, percents: DEFAULT_PERCENTS[plan], settlementJarIndex: 0, ...overrides };
  const identity = createJarPlanIdentity(randomUUID, `${today}T12:00:00.000Z`);
  const change = applyJarPlanEdit(ledger, edit, identity, today);
  return {
    ...change,
    entries: [...ledger.entries, ...change.transfers],
    amounts: Object.values(change.balances),
  };
}

describe("applyJarPlanEdit", () => {
  it("splits a remaining amount of 13.01 when a plan is switched on", () => {
    const ledger = { list: buildList(), jars: [], entries: [buildPurchase({ amountMinor: 2699 })] };

    expect(editPlan(ledger, {}, "2027-01-14").amounts).toEqual([650, 390, 261]);
  });

  it("applies new percentages from the current period", () => {
    expect(editPlan(threeJarLedger, { percents: [0, 100, 0] }, "2027-01-14").amounts).toEqual([
      1000, 2600, 400,
    ]);
  });

  it("keeps the original plan for past periods after two changes on one day", () => {
    const firstEdit = editPlan(threeJarLedger, { percents: [0, 100, 0] }, "2027-01-11");

    expect(editPlan(firstEdit, { percents: [0, 0, 100] }, "2027-01-11").amounts).toEqual([
      1000, 600, 2400,
    ]);
  });

  it("applies a change after the date has moved back into the previous period", () => {
    const firstEdit = editPlan(threeJarLedger, { percents: [0, 100, 0] }, "2027-01-11");

    expect(editPlan(firstEdit, { percents: [0, 0, 100] }, "2027-01-10").amounts).toEqual([
      0, 0, 2000,
    ]);
  });

  it("adds no history item when the percentages are unchanged", () => {
    expect(editPlan(threeJarLedger, {}, "2027-01-14").list.jarPlanHistory).toEqual([]);
  });

  it("keeps the first three jars when switching to five", () => {
    const jars = buildThreeJars().map((jar) => ({ ...jar, name: `My ${jar.name}` }));

    const change = editPlan({ ...threeJarLedger, jars }, { plan: "five" }, "2027-01-14");

    expect(change.jars.map(({ name }) => name)).toEqual([
      "My Spend",
      "My Save",
      "My Give",
      "Learn",
      "Rainy day",
    ]);
  });

  describe("from five jars to three", () => {
    const fiveJarLedger = editPlan(threeJarLedger, { plan: "five" }, "2027-01-04");

    it("transfers the last two balances to the chosen jar", () => {
      const change = editPlan(fiveJarLedger, { settlementJarIndex: 1 }, "2027-01-14");

      expect(change.amounts).toEqual([1800, 1600, 600, 0, 0]);
    });

    it("covers an overspent jar from the chosen jar", () => {
      const [spendJar, , , learnJar] = fiveJarLedger.jars;
      const entries = [buildPurchase({ amountMinor: 500, jarId: learnJar.id })];

      const { transfers } = editPlan({ ...fiveJarLedger, entries }, {}, "2027-01-14");

      expect(transfers[0]).toMatchObject({
        fromJarId: spendJar.id,
        toJarId: learnJar.id,
        amountMinor: 300,
      });
    });

    it("creates no transfer for an empty jar", () => {
      expect(editPlan(fiveJarLedger, {}, "2027-01-05").transfers).toEqual([]);
    });
  });
});

describe("disableJarPlan", () => {
  it("makes a later plan split the whole remaining amount again", () => {
    const { list, jars } = editPlan(threeJarLedger, { percents: [0, 100, 0] }, "2027-01-04");
    const ledger = { list: disableJarPlan(list, jars, "2027-01-12"), jars, entries: [] };

    expect(editPlan(ledger, {}, "2027-01-19").amounts).toEqual([3000, 1800, 1200]);
  });
});
