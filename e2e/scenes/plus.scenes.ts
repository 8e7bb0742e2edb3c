import {
  buildBill,
  buildId,
  buildList,
  buildPurchase,
  LIST_ID,
  SECOND_LIST_ID,
} from "@test/builders";

import { ARCHIVED_LIST_ID, buildEdgeCaseJournal } from "../../dev/samples/edgeCaseJournal";
import { buildTypicalJournal } from "../../dev/samples/typicalJournal";
import { defineScene } from "../support/scenes";
import { openRoute } from "../support/sceneSteps";

const TODAY = "2027-01-14";

const journal = {
  ...buildTypicalJournal(TODAY),
  bills: [
    buildBill(),
    buildBill({
      id: buildId(32),
      name: "Game pass",
      amountMinor: 799,
      dueDay: 28,
      firstDueDate: "2027-01-28",
    }),
    buildBill({
      id: buildId(33),
      name: "Swim club",
      listId: null,
      amountMinor: 2500,
      repeat: "yearly",
      dueDay: 5,
      firstDueDate: "2027-02-05",
    }),
    buildBill({ id: buildId(34), name: "Music", amountMinor: 599, active: false }),
  ],
};

const edgeCaseJournal = {
  ...buildEdgeCaseJournal(TODAY),
  bills: [
    buildBill({
      name: "Instrument rental for all of the players",
      currency: "JPY",
      amountMinor: 1_234_567,
      repeat: "weekly",
      firstDueDate: "2027-01-11",
    }),
    buildBill({ id: buildId(32), listId: SECOND_LIST_ID, dueDay: 14, firstDueDate: TODAY }),
    buildBill({ id: buildId(33), name: "Bike locker", listId: ARCHIVED_LIST_ID }),
  ],
};

const options = { Plus: "active" };
const FREE = { journal };
const ACTIVE = { journal, options };
const ENDED = { journal, options: { Plus: "ended" } };
const EDGE_CASES = { journal: edgeCaseJournal, options };

defineScene("plus-tools-ended", ENDED, openRoute("PlusTools"));
defineScene("plus-tools-active", ACTIVE, openRoute("PlusTools"));
defineScene("plus-paywall", FREE, openRoute("Paywall"));
defineScene(
  "plus-paywall-offline",
  { journal, options: { Network: "offline" } },
  openRoute("Paywall"),
);
for (const outcome of ["success", "slow", "refusal", "pending"]) {
  defineScene(
    `plus-purchase-${outcome}`,
    { journal, options: { Store: outcome } },
    openRoute("Paywall", /^Start Plus/),
  );
}
defineScene("plus-status-free", FREE, openRoute("Subscription", /^Restore purchase/));
defineScene("plus-status-active", ACTIVE, openRoute("Subscription"));
defineScene("plus-status-ended", ENDED, openRoute("Subscription"));
defineScene("plus-terms", FREE, openRoute("PlusTerms"));

defineScene("bills-planner", ACTIVE, openRoute("Bills"));
defineScene("bills-edge-cases", EDGE_CASES, openRoute("Bills"));
defineScene("bills-menu", ACTIVE, openRoute("Bills", /^Phone credit,/));
defineScene("bills-empty", { journal: {}, options }, openRoute("Bills"));
defineScene("bills-locked", { journal: {} }, openRoute("Bills"));
defineScene("bills-ended", ENDED, openRoute("Bills"));
defineScene("bills-editor", ACTIVE, openRoute("Bills", /^Phone credit,/, "Edit bill"));
defineScene("bills-editor-errors", { journal: {}, options }, openRoute("BillEditor", "Save bill"));
defineScene("bills-editor-deleted", ACTIVE, (app) =>
  app.navigate("BillEditor", { billId: buildId(999) }),
);
defineScene("bills-check-purchase", ACTIVE, async (app) => {
  await app.navigate("CheckPurchase", { listId: LIST_ID });
  await app.typeAmount("6");
});

defineScene("forecast-30-days", ACTIVE, openRoute("Forecast"));
defineScene("forecast-90-days", ACTIVE, openRoute("Forecast", "90 days"));
defineScene(
  "forecast-running-out",
  {
    journal: {
      lists: [buildList({ carryOver: false })],
      entries: [buildPurchase({ amountMinor: 1650, date: TODAY })],
      bills: [buildBill()],
    },
    options,
  },
  openRoute("Forecast", "7 days"),
);
defineScene("forecast-edge-cases", EDGE_CASES, openRoute("Forecast"));
defineScene("forecast-overspent", EDGE_CASES, openRoute("Forecast", /^List,/, "Games"));
defineScene("forecast-not-started", EDGE_CASES, openRoute("Forecast", /^List,/, "Next term"));
defineScene("forecast-locked", FREE, openRoute("Forecast"));
defineScene("forecast-ended", ENDED, openRoute("Forecast"));
