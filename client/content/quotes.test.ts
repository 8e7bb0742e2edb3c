import { addDays } from "@/domain/dates";

import { getDailyQuote, QUOTES } from "./quotes";

it("selects the quote by the day of the year", () => {
  expect(getDailyQuote("2027-01-14")).toBe(QUOTES[14]);
});

it("wraps around after the last quote", () => {
  expect(getDailyQuote(addDays("2026-12-31", QUOTES.length))).toBe(QUOTES[0]);
});
