import { buildList, buildPurchase } from "@test/builders";

import { getResetPreview } from "./resetPreview";

const mondayPurchase = buildPurchase({ amountMinor: 250, date: "2027-01-11" });
const entries = [mondayPurchase, buildPurchase({ amountMinor: 240, date: "2027-01-13" })];

function previewWednesdayReset(carryOver: boolean) {
  return getResetPreview(
    buildList({ carryOver }),
    buildList({ carryOver, resetWeekday: 3 }),
    entries,
    "2027-01-14",
  );
}

it("counts one more allowance with carry-over on", () => {
  expect(previewWednesdayReset(true)).toMatchObject({
    before: { startDate: "2027-01-11", endDate: "2027-01-17", remainingMinor: 3510 },
    after: { startDate: "2027-01-13", endDate: "2027-01-19", remainingMinor: 5510 },
    allowanceCountDifference: 1,
  });
});

it("counts the same single allowance with carry-over off", () => {
  expect(previewWednesdayReset(false)).toMatchObject({
    before: { remainingMinor: 1510 },
    after: { remainingMinor: 1760 },
    allowanceCountDifference: 0,
  });
});

it("lists the entries that leave the current period", () => {
  expect(previewWednesdayReset(true).outgoingEntries).toEqual([mondayPurchase]);
});

it("lists the entries that join the current period", () => {
  const preview = getResetPreview(
    buildList({ resetWeekday: 3 }),
    buildList(),
    entries,
    "2027-01-14",
  );

  expect(preview.incomingEntries).toEqual([mondayPurchase]);
});
