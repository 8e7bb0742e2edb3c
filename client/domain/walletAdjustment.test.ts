import { buildList, buildPurchase, buildThreeJars, SPEND_JAR_ID } from "@test/builders";

import { getJarBalances } from "./jars";
import { getListSummary } from "./ledger";
import { getWalletAdjustment } from "./walletAdjustment";

it("brings a midweek start down to the money in hand", () => {
  const adjustment = buildPurchase({ ...getWalletAdjustment(730, 2000, {}), date: "2027-01-13" });

  const summary = getListSummary(
    buildList({ startDate: "2027-01-13" }),
    [adjustment],
    "2027-01-13",
  );

  expect(summary).toMatchObject({ remainingMinor: 730, dailyAmountMinor: 146, spentMinor: 0 });
});

it("records extra money as a top-up", () => {
  expect(getWalletAdjustment(500, -100, {})).toEqual({
    type: "topup",
    amountMinor: 600,
    allocations: null,
    isAdjustment: true,
  });
});

it("returns null when the wallet already matches", () => {
  expect(getWalletAdjustment(2000, 2000, {})).toBeNull();
});

it("empties every jar for an empty wallet", () => {
  const list = buildList({ jarPlan: "three" });
  const purchase = buildPurchase({ amountMinor: 1000, jarId: SPEND_JAR_ID });
  const balancesBefore = getJarBalances(list, buildThreeJars(), [purchase], "2027-01-05");
  const adjustment = buildPurchase({ ...getWalletAdjustment(0, 1000, balancesBefore) });

  const balances = getJarBalances(list, buildThreeJars(), [purchase, adjustment], "2027-01-05");

  expect(Object.values(balances)).toEqual([0, 0, 0]);
});
