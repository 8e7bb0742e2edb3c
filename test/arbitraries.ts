import fc from "fast-check";

import { addDays } from "@/domain/dates";
import type { Schedule } from "@/domain/schedule";

import { buildList, buildPurchase } from "./builders";

export const PROPERTY_OPTIONS = { seed: 20270104, numRuns: 300 };

const NO_SCHEDULE_FIELDS = { customDays: null, resetWeekday: null, resetMonthDay: null };

export const scheduleArbitrary = fc
  .oneof(
    fc.record({ interval: fc.constantFrom("daily", "yearly") }),
    fc.record({ interval: fc.constantFrom("weekly", "fortnightly"), resetWeekday: fc.nat(6) }),
    fc.record({ interval: fc.constant("monthly"), resetMonthDay: fc.integer({ min: 1, max: 28 }) }),
    fc.record({ interval: fc.constant("custom"), customDays: fc.integer({ min: 1, max: 365 }) }),
  )
  .map((fields) => ({ ...NO_SCHEDULE_FIELDS, ...fields }) as Schedule);

export const listArbitrary = fc
  .record({
    schedule: scheduleArbitrary,
    startOffset: fc.nat(1500),
    allowanceMinor: fc.nat(50_000),
    carryOver: fc.boolean(),
  })
  .map(({ schedule, startOffset, ...fields }) =>
    buildList({ ...schedule, ...fields, startDate: addDays("2024-01-01", startOffset) }),
  );

/** Generates a list, a date on or after its start, and purchases and top-ups between the two. */
export const ledgerArbitrary = fc.tuple(listArbitrary, fc.nat(800)).chain(([list, ageInDays]) =>
  fc.record({
    list: fc.constant(list),
    today: fc.constant(addDays(list.startDate, ageInDays)),
    entries: fc.array(
      fc
        .record({
          type: fc.constantFrom("purchase", "topup"),
          amountMinor: fc.integer({ min: 1, max: 90_000 }),
          isAdjustment: fc.boolean(),
          part: fc.constantFrom(null, "essentials", "fun", "later"),
          date: fc.nat(ageInDays).map((dayOffset) => addDays(list.startDate, dayOffset)),
        })
        .map(buildPurchase),
      { maxLength: 30 },
    ),
  }),
);
