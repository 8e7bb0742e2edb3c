import { addDays } from "@/domain/dates";
import { buildList, buildPurchase, LIST_ID } from "@test/builders";

import { expect, test } from "./support/fixtures";

const SEARCH_LABEL = "Search a note or amount";
const ENTRY_ROW_PATTERN = /\$\d+\.\d\d$/;

test("acceptance 12: searching for snack shows only the matching entries", async ({ app }) => {
  await app.launch({ sample: "Typical" });
  await app.press(/^Pocket money,/, "History");

  await app.fillField(SEARCH_LABEL, "snack");

  await app.expectText("3 matches, $4.20 spent.");
  await expect(app.getControl(ENTRY_ROW_PATTERN)).toHaveText([/Snack/, /Snack/, /Snack/]);
});

test("History renders few of 10,000 entries and finds the oldest", async ({ app }) => {
  const startDate = "2017-01-02";
  const entries = Array.from({ length: 10_000 }, (_, index) =>
    buildPurchase({
      note: index === 0 ? "Yo-yo" : `Bus ${index}`,
      date: addDays(startDate, Math.floor(index / 3)),
    }),
  );
  await app.launch({ journal: { lists: [buildList({ startDate })], entries } });
  await app.navigate("History", { listId: LIST_ID });
  await app.expectText("Bus 9999");
  expect(await app.getControl(ENTRY_ROW_PATTERN).count()).toBeLessThan(50);

  await app.fillField(SEARCH_LABEL, "yo-yo");

  await app.expectText("Yo-yo");
});
