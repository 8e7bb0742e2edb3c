import fc from "fast-check";

import { listArbitrary, PROPERTY_OPTIONS, scheduleArbitrary } from "@test/arbitraries";

import { addDays, listDates } from "./dates";
import { pickSettings } from "./listSettings";
import { getPeriodRange, listPeriodRanges } from "./periods";

const listWithHistoryArbitrary = fc
  .tuple(
    listArbitrary,
    fc.array(fc.tuple(scheduleArbitrary, fc.integer({ min: 1, max: 90 })), { maxLength: 3 }),
  )
  .map(([list, ranges]) => {
    let endDate = addDays(list.startDate, -1);
    const settingsHistory = ranges.map(([schedule, dayCount]) => {
      endDate = addDays(endDate, dayCount);
      return { ...pickSettings(list), ...schedule, endDate };
    });
    return { ...list, settingsHistory };
  });

it("covers every day exactly once", () => {
  fc.assert(
    fc.property(listWithHistoryArbitrary, (list) => {
      const range = { startDate: list.startDate, endDate: addDays(list.startDate, 400) };

      const coveredDates = listPeriodRanges(list, range).flatMap(listDates);

      expect(coveredDates.filter((date) => date <= range.endDate)).toEqual(listDates(range));
    }),
    PROPERTY_OPTIONS,
  );
});

it("finds the same period from its first and its last day", () => {
  fc.assert(
    fc.property(listWithHistoryArbitrary, fc.nat(2000), (list, dayOffset) => {
      const period = getPeriodRange(list, addDays(list.startDate, dayOffset));

      expect(getPeriodRange(list, period.startDate)).toEqual(period);
      expect(getPeriodRange(list, period.endDate)).toEqual(period);
    }),
    PROPERTY_OPTIONS,
  );
});
