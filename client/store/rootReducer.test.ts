import type { UnknownAction } from "@reduxjs/toolkit";

import type { Journal } from "@/domain/schemas/journal";
import {
  BILL_ID,
  buildBill,
  buildContribution,
  buildGoal,
  buildJournal,
  buildList,
  buildPurchase,
  buildThreeJars,
  GOAL_ID,
  LIST_ID,
  SECOND_LIST_ID,
  SPEND_JAR_ID,
} from "@test/builders";
import { buildRootState } from "@test/stores";

import { goalDeleted, journalReplaced, listDeleted } from "./actions";
import { rootReducer } from "./rootReducer";
import { selectActiveLists, selectJournal, selectListEntries } from "./selectors";
import { billDeleted } from "./slices/bills";
import { entryDeleted, entrySaved } from "./slices/entries";
import { settingsChanged } from "./slices/settings";

const purchase = buildPurchase();

function applyActions(journal: Partial<Journal>, ...actions: UnknownAction[]) {
  return actions.reduce(rootReducer, buildRootState({ lists: [buildList()], ...journal }));
}

it("stores an entry once when it is saved twice", () => {
  const state = applyActions({}, entrySaved(purchase), entrySaved(purchase));

  expect(selectListEntries(state, LIST_ID)).toEqual([purchase]);
});

it("moves an edited entry to its new month", () => {
  const state = applyActions(
    { entries: [purchase] },
    entrySaved({ ...purchase, date: "2027-02-01" }),
  );

  expect(Object.keys(state.entries[LIST_ID])).toEqual(["2027-02"]);
});

it("orders a backdated entry by its date", () => {
  const backdatedPurchase = buildPurchase({ date: "2027-01-04" });

  const state = applyActions({ entries: [purchase] }, entrySaved(backdatedPurchase));

  expect(selectListEntries(state, LIST_ID)).toEqual([backdatedPurchase, purchase]);
});

it("deletes only the given entry", () => {
  const otherPurchase = buildPurchase();

  const state = applyActions({ entries: [purchase, otherPurchase] }, entryDeleted(purchase));

  expect(selectListEntries(state, LIST_ID)).toEqual([otherPurchase]);
});

it("deletes a list's entries, jars, bills and pin with it", () => {
  const journal = { entries: [purchase], jars: buildThreeJars(), bills: [buildBill()] };

  const state = applyActions(
    journal,
    settingsChanged({ pinnedListId: LIST_ID }),
    listDeleted(LIST_ID),
  );

  expect(selectJournal(state)).toEqual(buildJournal());
});

it("rejects an entry for a deleted list", () => {
  expect(() => applyActions({}, listDeleted(LIST_ID), entrySaved(purchase))).toThrow(
    "does not exist",
  );
});

it("rejects an entry for a jar that does not exist", () => {
  expect(() => applyActions({}, entrySaved(buildPurchase({ jarId: SPEND_JAR_ID })))).toThrow(
    "does not exist",
  );
});

it("deletes a goal's contributions with it", () => {
  const state = applyActions(
    { goals: [buildGoal()], contributions: [buildContribution()] },
    goalDeleted(GOAL_ID),
  );

  expect(state.contributions).toEqual([]);
});

it("keeps a deleted bill's payments without a dangling reference", () => {
  const payment = buildPurchase({ billId: BILL_ID, billDueDate: "2027-01-16" });

  const state = applyActions({ bills: [buildBill()], entries: [payment] }, billDeleted(BILL_ID));

  expect(selectListEntries(state, LIST_ID)).toEqual([{ ...payment, billId: null }]);
});

it("keeps the device's settings when the journal is replaced", () => {
  const state = applyActions(
    {},
    settingsChanged({ lockEnabled: true, plusActive: true }),
    journalReplaced(buildJournal()),
  );

  expect(state.settings).toMatchObject({ lockEnabled: true, plusActive: true });
});

it("orders the pinned list first", () => {
  const lists = [buildList(), buildList({ id: SECOND_LIST_ID })];

  const state = applyActions({ lists }, settingsChanged({ pinnedListId: SECOND_LIST_ID }));

  expect(selectActiveLists(state).map(({ id }) => id)).toEqual([SECOND_LIST_ID, LIST_ID]);
});
