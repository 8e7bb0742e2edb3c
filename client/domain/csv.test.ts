import { parse } from "papaparse";

import {
  buildList,
  buildNote,
  buildPurchase,
  buildThreeJars,
  buildTopUp,
  buildTransfer,
  GIVE_JAR_ID,
  SAVE_JAR_ID,
  SPEND_JAR_ID,
} from "@test/builders";

import { buildCsv } from "./csv";
import type { Entry } from "./schemas/entry";

function getCells(entry: Entry, list = buildList(), jars = buildThreeJars()) {
  return parse<Record<string, string>>(buildCsv(list, jars, [entry]), { header: true }).data[0];
}

it("writes a byte-order mark, the six columns and the oldest entry first", () => {
  const entries = [
    buildTransfer({ date: "2027-01-06", amountMinor: 400 }),
    buildPurchase({ amountMinor: 123_450, part: "fun", jarId: SPEND_JAR_ID, note: "Café" }),
  ];

  expect(buildCsv(buildList(), buildThreeJars(), entries)).toBe(
    "\uFEFFdate,type,amount,part,jar,note\r\n" +
      "2027-01-05,purchase,1234.50,fun,Spend,Café\r\n" +
      "2027-01-06,transfer,4.00,,Spend → Save,",
  );
});

it("writes only the header for a list without entries", () => {
  expect(buildCsv(buildList(), [], [])).toBe("\uFEFFdate,type,amount,part,jar,note");
});

it.each([
  ["JPY", "1250"],
  ["KWD", "1.250"],
])("uses the fraction digits of %s", (currency, expected) => {
  expect(getCells(buildPurchase({ amountMinor: 1250 }), buildList({ currency })).amount).toBe(
    expected,
  );
});

it("keeps commas, quotes and line breaks in one cell", () => {
  expect(getCells(buildNote({ note: 'Tea, "large"\nand cake' })).note).toBe(
    'Tea, "large"\nand cake',
  );
});

it.each(["=1+1", "+1", "-5 for Sam", "@SUM(A1)", "=1+1\nsecond line", "＝1+1", "\t=1"])(
  "prefixes the formula %j with an apostrophe",
  (note) => {
    expect(getCells(buildNote({ note })).note).toBe(`'${note}`);
  },
);

it("prefixes a jar name that is a formula", () => {
  const jars = buildThreeJars().map((jar) => ({ ...jar, name: "=A1" }));

  expect(getCells(buildTransfer(), buildList(), jars).jar).toBe("'=A1 → =A1");
});

it("names the jars that received a share of a top-up", () => {
  const allocations = [
    { jarId: SPEND_JAR_ID, amountMinor: 60 },
    { jarId: SAVE_JAR_ID, amountMinor: 0 },
    { jarId: GIVE_JAR_ID, amountMinor: 40 },
  ];

  expect(getCells(buildTopUp({ allocations })).jar).toBe("Spend + Give");
});

it("labels an adjustment that has no note", () => {
  expect(getCells(buildPurchase({ isAdjustment: true })).note).toBe("Wallet match");
});

it("marks an adjustment that has its own note", () => {
  const entry = buildPurchase({ isAdjustment: true, note: "Lost coins" });

  expect(getCells(entry).note).toBe("Wallet match: Lost coins");
});
