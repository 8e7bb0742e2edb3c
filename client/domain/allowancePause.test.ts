import fc from "fast-check";

import { listArbitrary, PROPERTY_OPTIONS } from "@test/arbitraries";
import { buildList } from "@test/builders";
import { editList, MONTHLY_80 } from "@test/listEdits";

import { getAllowanceResumeDate } from "./allowancePause";
import { archiveList, unarchiveList } from "./archive";
import { addDays } from "./dates";
import { getListSummary } from "./ledger";
import {
  applySettingsEdit,
  cancelPendingChange,
  enableCarryOver,
  getPendingChange,
  getTimingChoice,
} from "./listChanges";
import { listPeriodRanges } from "./periods";
import type { MoneyList } from "./schemas/list";

describe("the allowance pause after unarchiving", () => {
  const pausedList = unarchiveList(archiveList(buildList(), "2027-01-13"), "2027-02-03");

  it("is not a pending change", () => {
    expect(getPendingChange(pausedList, "2027-02-03")).toBeNull();
  });

  it("ends on a new reset day", () => {
    const list = editList(pausedList, { resetWeekday: 5 }, "2027-02-03");

    expect(getListSummary(list, [], "2027-02-04").remainingMinor).toBe(4000);
    expect(getListSummary(list, [], "2027-02-05").remainingMinor).toBe(6000);
  });

  it("ends with a raise that was saved during it", () => {
    const list = editList(pausedList, { allowanceMinor: 2500 }, "2027-02-03");

    expect(getListSummary(list, [], "2027-02-08").remainingMinor).toBe(6500);
  });
});

describe("an edit during the allowance pause", () => {
  function buildPausedList(fields: Partial<MoneyList> = {}) {
    return unarchiveList(archiveList(buildList(fields), "2027-01-13"), "2027-02-03");
  }

  it.each<Partial<MoneyList>>([
    { interval: "daily" },
    { interval: "custom", customDays: 30 },
    { interval: "yearly" },
  ])("begins %j on the old schedule's next reset", (schedule) => {
    const list = editList(buildPausedList(), { ...schedule, resetWeekday: null }, "2027-02-03");

    expect(getAllowanceResumeDate(list, "2027-02-03")).toBe("2027-02-08");
  });

  it("keeps past allowances after the date has moved back before the pause", () => {
    const pausedList = unarchiveList(archiveList(buildList(), "2027-01-13"), "2027-01-18");

    const list = editList(pausedList, { allowanceMinor: 2500 }, "2027-01-17");

    expect(getListSummary(list, [], "2027-01-25").remainingMinor).toBe(6500);
  });

  it("carries only the previous period when carry-over is switched on", () => {
    const list = editList(buildPausedList({ carryOver: false }), { carryOver: true }, "2027-02-03");

    expect(getListSummary(list, [], "2027-02-03").remainingMinor).toBe(0);
  });
});

describe("unarchiving with a pending change", () => {
  function buildPausedList(fields: Partial<MoneyList> = {}) {
    const list = editList(buildList(fields), MONTHLY_80, "2027-01-13", "2027-03-01");
    return unarchiveList(archiveList(list, "2027-01-13"), "2027-01-20");
  }

  it("resumes the old allowance after the current period", () => {
    expect(getListSummary(buildPausedList(), [], "2027-01-25").remainingMinor).toBe(6000);
  });

  it("keeps the date of the change", () => {
    expect(getPendingChange(buildPausedList(), "2027-01-20")?.startDate).toBe("2027-03-01");
  });

  it("keeps the date of the change when carry-over is enabled", () => {
    const list = enableCarryOver(buildPausedList({ carryOver: false }), "2027-01-20");

    expect(getPendingChange(list, "2027-01-20")?.startDate).toBe("2027-03-01");
  });

  it("keeps the pause when the change is canceled", () => {
    expect(cancelPendingChange(buildPausedList(), "2027-01-20")).toEqual(
      unarchiveList(archiveList(buildList(), "2027-01-13"), "2027-01-20"),
    );
  });

  it("keeps the reset weeks of a fortnightly schedule that began while archived", () => {
    const list = editList(buildList(), { interval: "fortnightly" }, "2027-01-13", "2027-01-25");

    const unarchivedList = unarchiveList(archiveList(list, "2027-01-13"), "2027-02-03");

    expect(getAllowanceResumeDate(unarchivedList, "2027-02-03")).toBe("2027-02-08");
  });
});

describe("any list that was archived after any edit", () => {
  const scenarioArbitrary = fc
    .record({
      initialList: listArbitrary,
      settings: listArbitrary,
      ageInDays: fc.nat(60),
      optionIndex: fc.nat(5),
      archivedDayCount: fc.nat(60),
    })
    .map(({ initialList, settings, ageInDays, optionIndex, archivedDayCount }) => {
      const archivedDate = addDays(initialList.startDate, ageInDays);
      const edit = { settings, startDate: initialList.startDate };
      const options = getTimingChoice(initialList, edit, archivedDate)?.options ?? ["now"];
      const timing = options[optionIndex % options.length];
      const list = applySettingsEdit(initialList, edit, timing, archivedDate);
      const today = addDays(archivedDate, archivedDayCount);
      return {
        list,
        archivedDate,
        today,
        unarchivedList: unarchiveList(archiveList(list, archivedDate), today),
      };
    });

  function listAllowances(list: MoneyList, endDate: string) {
    return listPeriodRanges(list, { startDate: list.startDate, endDate })
      .map(({ startDate, settings }) => ({ date: startDate, amountMinor: settings.allowanceMinor }))
      .filter(({ amountMinor }) => amountMinor > 0);
  }

  it("loses exactly the allowances that were due while it was archived", () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ list, archivedDate, today, unarchivedList }) => {
        const endDate = addDays(today, 400);

        expect(listAllowances(unarchivedList, endDate)).toEqual(
          listAllowances(list, endDate).filter(({ date }) => date <= archivedDate || date > today),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("keeps its allowances up to today through an edit during the pause", () => {
    fc.assert(
      fc.property(scenarioArbitrary, listArbitrary, ({ today, unarchivedList }, settings) => {
        fc.pre(getAllowanceResumeDate(unarchivedList, today) !== null);
        const edit = { settings, startDate: unarchivedList.startDate };

        const editedList = applySettingsEdit(unarchivedList, edit, "now", today);

        expect(listAllowances(editedList, today)).toEqual(listAllowances(unarchivedList, today));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
