import { getDailyQuote } from "@/content/quotes";
import { rootReducer } from "@/store/rootReducer";
import { entrySaved } from "@/store/slices/entries";
import {
  buildId,
  buildList,
  buildPurchase,
  GERMAN_LOCALE,
  LIST_ID,
  SECOND_LIST_ID,
  US_LOCALE,
} from "@test/builders";
import { buildRootState } from "@test/stores";
import { buildSnapshot, SUNDAY, WIDGET_JOURNAL } from "@test/widgets";

import { buildWidgetSnapshot } from "./buildSnapshot";

it("covers yesterday, today and the next 60 days", () => {
  const { days } = buildSnapshot().lists[0];

  expect([days[0].date, days.at(-1)?.date, days.length]).toEqual(["2027-01-09", "2027-03-11", 62]);
});

it("formats the figures after the next reset", () => {
  expect(buildSnapshot().lists[0].days[2]).toEqual({
    date: "2027-01-11",
    balance: { whole: "$23", fraction: ".00", suffix: "", spokenText: "$23.00 left", fillRatio: 1 },
    timeLeft: "7 days left",
    dailyAmount: "$3.28 a day",
  });
});

it("uses the region's separators and symbol position", () => {
  const state = buildRootState({
    lists: [buildList({ currency: "EUR", allowanceMinor: 123_450 })],
  });

  const { balance } = buildWidgetSnapshot(state, SUNDAY, GERMAN_LOCALE).lists[0].days[1];

  expect(balance).toMatchObject({ whole: "1.234", fraction: ",50", suffix: "\u00a0€" });
});

it("contains no figures while the lock is on", () => {
  expect(buildSnapshot(WIDGET_JOURNAL, { lockEnabled: true }).lists).toEqual([
    { id: LIST_ID, name: "Pocket money", imageName: "drink", isArchived: false, days: [] },
  ]);
});

it("replaces a photo cover with the mascot", () => {
  const lists = [buildList({ coverType: "photo", coverRef: "beach.jpg" })];

  expect(buildSnapshot({ lists }).lists[0].imageName).toBe("mascot");
});

it.each([
  [true, "#B4F06A"],
  [false, "#0B6A55"],
])("with followsSystemTheme %s, Mint's dark accent is %s", (followsSystemTheme, expected) => {
  const snapshot = buildSnapshot(WIDGET_JOURNAL, { theme: "mint", followsSystemTheme });

  expect([snapshot.lightColors.accent, snapshot.darkColors.accent]).toEqual(["#0B6A55", expected]);
});

it("has the app's quote for each day of the coming year", () => {
  const { quotes } = buildSnapshot();

  expect(quotes.at(-1)?.date).toBe("2028-01-10");
  expect(quotes.filter(({ date, text }) => text !== `“${getDailyQuote(date).text}”`)).toEqual([]);
});

it("recomputes only the list that changed", () => {
  const state = buildRootState({ lists: [buildList(), buildList({ id: SECOND_LIST_ID })] });
  const nextState = rootReducer(state, entrySaved(buildPurchase()));

  const { lists } = buildWidgetSnapshot(state, SUNDAY, US_LOCALE);
  const { lists: nextLists } = buildWidgetSnapshot(nextState, SUNDAY, US_LOCALE);

  expect(nextLists.map(({ days }, index) => days === lists[index].days)).toEqual([false, true]);
});

it.each([50, 400])("stays under 1 MB with %i lists of the largest amounts", (listCount) => {
  const lists = Array.from({ length: listCount }, (_, index) =>
    buildList({
      id: buildId(index),
      name: "貯".repeat(40),
      currency: "KWD",
      allowanceMinor: 9_999_999_999,
    }),
  );

  expect(Buffer.byteLength(JSON.stringify(buildSnapshot({ lists })))).toBeLessThan(1_000_000);
});
