import { buildList } from "@test/builders";

import {
  canAddEntry,
  getMonthBounds,
  getMonthGrid,
  getResetDates,
  getSharedCurrencies,
} from "./calendar";

const TODAY = "2027-01-14";
const ARCHIVED_LIST = buildList({ archived: true, archivedDate: "2027-01-13" });

describe("getMonthGrid", () => {
  it.each([
    [0, 5, 6],
    [1, 4, 5],
    [6, 6, 6],
  ])(
    "with firstWeekday %i, puts 1 January 2027 in column %i of %i weeks",
    (firstWeekday, column, weekCount) => {
      const { weeks } = getMonthGrid("2027-01", new Map(), firstWeekday);

      expect(weeks[0].findIndex((day) => day?.date === "2027-01-01")).toBe(column);
      expect(weeks).toHaveLength(weekCount);
    },
  );

  it("includes a leap day", () => {
    expect(getMonthGrid("2028-02", new Map(), 1).weeks.flat().filter(Boolean)).toHaveLength(29);
  });

  it("gives any spending a level above a day without", () => {
    const spentMinorByDate = new Map([
      ["2027-02-02", 1],
      ["2027-02-03", 2500],
      ["2027-02-04", 10_000],
    ]);

    const [firstWeek] = getMonthGrid("2027-02", spentMinorByDate, 1).weeks;

    expect(firstWeek.map((day) => day?.spendingLevel)).toEqual([0, 1, 2, 4, 0, 0, 0]);
  });
});

describe("getResetDates", () => {
  it("marks the start date and each later reset", () => {
    expect([...getResetDates([buildList({ startDate: "2027-01-13" })], "2027-01")]).toEqual([
      "2027-01-13",
      "2027-01-18",
      "2027-01-25",
    ]);
  });

  it("omits the start of a period that began in the previous month", () => {
    const list = buildList({ interval: "monthly", resetWeekday: null, resetMonthDay: 15 });

    expect([...getResetDates([list], "2027-02")]).toEqual(["2027-02-15"]);
  });

  it("marks no reset after the list was archived", () => {
    expect([...getResetDates([ARCHIVED_LIST], "2027-01")]).toEqual(["2027-01-04", "2027-01-11"]);
  });
});

describe("getMonthBounds", () => {
  it("includes the current month for a list that has not started", () => {
    expect(getMonthBounds([buildList({ startDate: "2027-03-01" })], TODAY)).toEqual({
      firstMonth: "2027-01",
      lastMonth: "2028-01",
    });
  });

  it("ends in the month of archiving", () => {
    expect(getMonthBounds([ARCHIVED_LIST], "2027-06-01").lastMonth).toBe("2027-01");
  });
});

it.each([
  ["2027-01-03", false],
  ["2027-01-04", true],
  ["2027-01-14", true],
  ["2027-01-15", false],
])("canAddEntry on %s is %s", (date, expected) => {
  expect(canAddEntry(buildList(), date, TODAY)).toBe(expected);
});

it("getSharedCurrencies omits a currency that one list uses", () => {
  const lists = ["USD", "JPY", "USD", "USD"].map((currency) => buildList({ currency }));

  expect(getSharedCurrencies(lists)).toEqual(["USD"]);
});
