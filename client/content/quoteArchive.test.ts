import { formatQuoteSource, getArchivedQuotes } from "./quoteArchive";
import { getDailyQuote, QUOTES } from "./quotes";

it("starts the archive with the previous day's quote", () => {
  expect(getArchivedQuotes(getDailyQuote("2027-01-14"))[0]).toBe(getDailyQuote("2027-01-13"));
});

it("archives every quote except the daily one", () => {
  expect(new Set(getArchivedQuotes(QUOTES[0]))).toEqual(new Set(QUOTES.slice(1)));
});

it.each([
  [{ year: "1758", translator: null }, "Fables (1758)"],
  [{ year: null, translator: "George Long" }, "Fables, translated by George Long"],
])("formats a source with %j", (fields, expectedText) => {
  expect(formatQuoteSource({ ...QUOTES[0], source: "Fables", ...fields })).toBe(expectedText);
});
