import { buildPurchase, buildTopUp } from "@test/builders";

import { getRecentPurchases } from "./recentPurchases";

it("returns each note and amount once, newest first", () => {
  const entries = ["snack", "Bus", "Snack"].map((note) => buildPurchase({ note }));

  expect(getRecentPurchases(entries).map(({ note }) => note)).toEqual(["Snack", "Bus"]);
});

it("omits entries that are not repeatable purchases", () => {
  const entries = [
    buildPurchase({ note: "" }),
    buildPurchase({ note: "Lost", isAdjustment: true }),
    buildPurchase({ note: "Phone credit", billDueDate: "2027-01-16" }),
    buildTopUp({ note: "Gift" }),
  ];

  expect(getRecentPurchases(entries)).toEqual([]);
});
