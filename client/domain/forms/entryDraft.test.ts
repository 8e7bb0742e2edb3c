import {
  buildList,
  buildPurchase,
  buildThreeJars,
  buildTopUp,
  buildTransfer,
  GIVE_JAR_ID,
  SAVE_JAR_ID,
  SPEND_JAR_ID,
  US_LOCALE,
} from "@test/builders";

import { createEntryDraft, resolveEntryDraft, type EntryDraft } from "./entryDraft";
import type { Entry } from "../schemas/entry";

/** No plan in the first week, 0/100/0 in the second, and 50/30/20 from the third. */
const list = buildList({
  jarPlan: "three",
  jarPlanHistory: [
    { endDate: "2027-01-11", percentByJarId: null },
    {
      endDate: "2027-01-18",
      percentByJarId: { [SPEND_JAR_ID]: 0, [SAVE_JAR_ID]: 100, [GIVE_JAR_ID]: 0 },
    },
  ],
});

function resolveEdit(baseEntry: Entry, changes: Partial<EntryDraft>, { isNew = false } = {}) {
  const context = {
    list,
    jars: buildThreeJars(),
    baseEntry,
    isNew,
    jarBalances: { [SPEND_JAR_ID]: 0, [SAVE_JAR_ID]: 0, [GIVE_JAR_ID]: 0 },
    lastAdjustmentDate: null,
    today: "2027-01-20",
    locale: US_LOCALE,
  };
  return resolveEntryDraft({ ...createEntryDraft(context, []), ...changes }, context);
}

it("splits a corrected top-up by the plan of its own period", () => {
  const { entry } = resolveEdit(buildTopUp({ date: "2027-01-13" }), { amountText: "51" });

  expect(entry.allocations?.map(({ amountMinor }) => amountMinor)).toEqual([0, 5100, 0]);
});

it("names no jar on a new purchase in a period without a plan", () => {
  const { entry } = resolveEdit(buildPurchase(), { date: "2027-01-05" }, { isNew: true });

  expect(entry.jarId).toBeNull();
});

it("accepts a new note on a transfer whose source jar is empty", () => {
  const { errors } = resolveEdit(buildTransfer({ date: "2027-01-20" }), { note: "For the trip" });

  expect(errors.jars).toBeNull();
});

it("rejects a new amount on a transfer whose source jar is empty", () => {
  const { errors } = resolveEdit(buildTransfer({ date: "2027-01-20" }), { amountText: "2" });

  expect(errors.jars).toBe("Spend only holds $0.00.");
});
