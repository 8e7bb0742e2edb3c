import fc from "fast-check";

import { listArbitrary, PROPERTY_OPTIONS } from "@test/arbitraries";
import { buildList, buildPurchase } from "@test/builders";
import { buildEdit, editList, MONTHLY_80 } from "@test/listEdits";

import { archiveList, unarchiveList } from "./archive";
import { addDays } from "./dates";
import { getListSummary } from "./ledger";
import {
  applySettingsEdit,
  cancelPendingChange,
  enableCarryOver,
  getPendingChange,
  getTimingChoice,
  movesPeriodBoundaries,
} from "./listChanges";
import { listSchema } from "./schemas/list";

describe("allowance and carry-over", () => {
  it("does not pay a raise into past periods", () => {
    const list = editList(buildList(), { allowanceMinor: 2500 }, "2027-02-17");

    expect(getListSummary(list, [], "2027-02-17")).toMatchObject({
      startDate: "2027-02-15",
      endDate: "2027-02-21",
      remainingMinor: 14500,
    });
  });

  it("delays a raise until the next allowance", () => {
    const list = editList(buildList(), { allowanceMinor: 2500 }, "2027-02-17", "2027-02-22");

    expect(getListSummary(list, [], "2027-02-21").remainingMinor).toBe(14000);
    expect(getListSummary(list, [], "2027-02-22").remainingMinor).toBe(16500);
  });

  it("corrects a range in its first period without a history item", () => {
    const list = editList(buildList(), { allowanceMinor: 2500 }, "2027-01-06");

    expect(list).toMatchObject({ allowanceMinor: 2500, settingsHistory: [] });
  });

  it("carries only the previous period when carry-over is switched on", () => {
    const list = editList(buildList({ carryOver: false }), { carryOver: true }, "2027-01-27");
    const entries = [buildPurchase({ amountMinor: 1700, date: "2027-01-19" })];

    expect(getListSummary(list, entries, "2027-01-27")).toMatchObject({
      startDate: "2027-01-25",
      remainingMinor: 2300,
    });
  });
});

describe("interval", () => {
  const weeklyToMonthly = editList(
    buildList({ startDate: "2027-03-15" }),
    MONTHLY_80,
    "2027-03-30",
  );

  it("ends the last old period on the day before the first new allowance", () => {
    expect(getListSummary(weeklyToMonthly, [], "2027-03-30")).toMatchObject({
      startDate: "2027-03-29",
      endDate: "2027-03-31",
      remainingMinor: 6000,
    });
  });

  it("pays the first new allowance on the new reset day", () => {
    expect(getListSummary(weeklyToMonthly, [], "2027-04-01")).toMatchObject({
      endDate: "2027-04-30",
      remainingMinor: 14000,
    });
  });

  it.each(["now", "2027-04-26"])("changes monthly to weekly with timing %s", (timing) => {
    const list = editList(
      buildList({ ...MONTHLY_80, startDate: "2027-04-01" }),
      {},
      "2027-04-02",
      timing,
    );

    expect(getListSummary(list, [], "2027-04-26")).toMatchObject({
      startDate: "2027-04-26",
      endDate: "2027-05-02",
      remainingMinor: 10000,
    });
  });

  it("defaults to the last new reset day on or before the old reset", () => {
    const list = buildList({ ...MONTHLY_80, startDate: "2027-03-01" });

    expect(getTimingChoice(list, buildEdit(list, {}), "2027-04-02")).toEqual({
      options: ["2027-04-05", "2027-04-12", "2027-04-19", "2027-04-26"],
      defaultOption: "2027-04-26",
    });
  });

  it("defaults to the first new reset day when the old reset comes earlier", () => {
    expect(
      getTimingChoice(buildList(), buildEdit(buildList(), MONTHLY_80), "2027-01-13")?.defaultOption,
    ).toBe("2027-02-01");
  });

  it("begins a daily schedule on the old schedule's next reset", () => {
    const edit = buildEdit(buildList(), { interval: "daily", resetWeekday: null });

    expect(getTimingChoice(buildList(), edit, "2027-01-13")?.options).toEqual(["2027-01-18"]);
  });
});

describe("reset day", () => {
  it("recomputes periods only within the current range", () => {
    const withoutCarryOver = editList(buildList(), { carryOver: false }, "2027-02-15");

    const list = editList(withoutCarryOver, { carryOver: false, resetWeekday: 4 }, "2027-02-17");

    expect(getListSummary(list, [], "2027-02-17")).toMatchObject({
      startDate: "2027-02-15",
      endDate: "2027-02-17",
      remainingMinor: 2000,
    });
  });

  it.each([
    [{ resetWeekday: 3 }, true],
    [{ startDate: "2027-01-01" }, true],
    [{ allowanceMinor: 2500 }, false],
    [MONTHLY_80, false],
  ])("reports whether %j moves period boundaries", (fields, expected) => {
    expect(movesPeriodBoundaries(buildList(), buildEdit(buildList(), fields), "2027-01-14")).toBe(
      expected,
    );
  });
});

describe("a pending change", () => {
  const pendingList = editList(buildList(), { allowanceMinor: 2500 }, "2027-01-14", "2027-01-18");

  it("is reported until it takes effect", () => {
    expect(getPendingChange(pendingList, "2027-01-17")?.startDate).toBe("2027-01-18");
    expect(getPendingChange(pendingList, "2027-01-18")).toBeNull();
  });

  it("can be canceled", () => {
    expect(cancelPendingChange(pendingList, "2027-01-15")).toEqual(buildList());
  });

  it("includes a raise from an allowance of 0", () => {
    const stoppedList = editList(buildList(), { allowanceMinor: 0 }, "2027-01-14");

    const list = editList(stoppedList, {}, "2027-01-14", "2027-01-18");

    expect(getPendingChange(list, "2027-01-14")?.startDate).toBe("2027-01-18");
  });

  it("is discarded by another change of settings", () => {
    const list = editList(pendingList, { resetWeekday: 2 }, "2027-01-15");

    expect(list).toMatchObject({ allowanceMinor: 2000, settingsHistory: [] });
  });

  it("is kept by an edit that changes no setting", () => {
    expect(editList(pendingList, {}, "2027-01-15")).toBe(pendingList);
  });
});

describe("enableCarryOver", () => {
  const list = buildList({ carryOver: false });

  it("carries only the previous period", () => {
    const entries = [buildPurchase({ amountMinor: 1700, date: "2027-01-19" })];

    const editedList = enableCarryOver(list, "2027-01-27");

    expect(getListSummary(editedList, entries, "2027-01-27").remainingMinor).toBe(2300);
  });

  it("keeps a pending raise", () => {
    const edit = {
      settings: buildList({ allowanceMinor: 2500, carryOver: false }),
      startDate: list.startDate,
    };
    const pendingList = applySettingsEdit(list, edit, "2027-01-18", "2027-01-14");

    const editedList = enableCarryOver(pendingList, "2027-01-14");

    expect(getListSummary(editedList, [], "2027-01-18").remainingMinor).toBe(6500);
  });

  it("cancels a pending change that only disables carry-over", () => {
    const edit = { settings: list, startDate: list.startDate };
    const pendingList = applySettingsEdit(buildList(), edit, "2027-01-18", "2027-01-14");

    expect(enableCarryOver(pendingList, "2027-01-14")).toMatchObject({
      carryOver: true,
      settingsHistory: [],
    });
  });
});

it("keeps a list valid through any sequence of edits and archiving", () => {
  const stepArbitrary = fc.record({
    dayCount: fc.nat(40),
    settings: listArbitrary,
    optionIndex: fc.nat(5),
    archivedDayCount: fc.option(fc.nat(60)),
  });
  fc.assert(
    fc.property(listArbitrary, fc.array(stepArbitrary), (initialList, steps) => {
      let list = initialList;
      let today = addDays(list.startDate, -10);
      for (const { dayCount, settings, optionIndex, archivedDayCount } of steps) {
        today = addDays(today, dayCount);
        const edit = { settings, startDate: list.startDate };
        const options = getTimingChoice(list, edit, today)?.options ?? ["now"];
        list = applySettingsEdit(list, edit, options[optionIndex % options.length], today);
        if (archivedDayCount !== null) {
          const archivedList = archiveList(list, today);
          today = addDays(today, archivedDayCount);
          list = unarchiveList(archivedList, today);
        }
      }

      expect(listSchema.safeParse(list).error).toBeUndefined();
    }),
    PROPERTY_OPTIONS,
  );
});
