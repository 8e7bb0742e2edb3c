import { buildList, buildPurchase } from "@test/builders";
import { buildReportContext } from "@test/reports";

import { describeRange, getPresetLabel, resolveRange } from "./reportRange";

const OLD_LIST = buildList({ startDate: "2025-03-05" });
const ARCHIVED_LIST = buildList({ archived: true, archivedDate: "2027-01-06" });

describe("resolveRange", () => {
  it.each([
    ["period", "2027-01-11"],
    ["4weeks", "2026-12-21"],
    ["12weeks", "2026-10-26"],
    ["52weeks", "2026-01-19"],
    ["all", "2025-03-05"],
  ] as const)("runs %s from %s to today", (preset, startDate) => {
    expect(resolveRange(preset, buildReportContext({ list: OLD_LIST }))).toEqual({
      startDate,
      endDate: "2027-01-14",
    });
  });

  it("starts a monthly list's weeks on the region's first weekday", () => {
    const list = {
      ...OLD_LIST,
      interval: "monthly",
      resetWeekday: null,
      resetMonthDay: 1,
    } as const;

    expect(resolveRange("4weeks", buildReportContext({ list })).startDate).toBe("2026-12-20");
  });

  it("ends when the list was archived", () => {
    expect(resolveRange("4weeks", buildReportContext({ list: ARCHIVED_LIST }))).toEqual({
      startDate: "2027-01-04",
      endDate: "2027-01-06",
    });
  });

  it("includes an entry dated after today", () => {
    const entries = [buildPurchase({ date: "2027-01-15" })];

    expect(resolveRange("period", buildReportContext({ entries })).endDate).toBe("2027-01-15");
  });

  it("does not reverse a range that precedes the list", () => {
    const range = { startDate: "2026-01-01", endDate: "2026-02-01" };

    expect(resolveRange(range, buildReportContext())).toEqual({
      startDate: "2027-01-04",
      endDate: "2027-01-04",
    });
  });
});

it("getPresetLabel does not call an archived list's period this week", () => {
  expect(getPresetLabel("period", buildReportContext({ list: ARCHIVED_LIST }))).toBe("Final week");
});

it.each([
  ["2027-01-11", "2027-01-14", "this week"],
  ["2026-12-21", "2027-01-14", "since 21 Dec"],
  ["2026-01-14", "2027-01-14", "since 14 Jan 2026"],
  ["2027-01-11", "2027-01-13", "in 3 days"],
  ["2024-01-01", "2026-12-31", "in 1,096 days"],
  ["2026-12-21", "2027-01-10", "in 3 weeks"],
  ["2027-01-14", "2027-01-14", "on 14 Jan"],
])("describeRange words %s to %s as %s", (startDate, endDate, expected) => {
  expect(describeRange({ startDate, endDate }, buildReportContext({ list: OLD_LIST }))).toBe(
    expected,
  );
});
