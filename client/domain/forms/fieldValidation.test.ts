import { getNameError, getStartDateError, validatePercents } from "./fieldValidation";

it.each([
  ["  ", "Give it a name."],
  ["x".repeat(42), "Keep it to 40 characters. That’s 2 too many."],
  [` ${"x".repeat(40)} `, null],
])("validates the name %j", (name, expected) => {
  expect(getNameError(name)).toBe(expected);
});

it.each([
  [["50", "30%", " 20 "], null],
  [["100", "", ""], null],
  [["50", "30", "25"], "That adds up to 105%. Take off 5%."],
  [["50", "30", "10"], "That adds up to 90%. Add 10%."],
  [["33.3", "33.3", "33.4"], "Use whole numbers from 0 to 100."],
])("validates the percentages %j", (texts, expected) => {
  expect(validatePercents(texts).errorMessage).toBe(expected);
});

it.each([
  ["1999-12-31", null, "Pick a start date in 2000 or later."],
  ["2028-01-15", null, "A list can start up to a year from today."],
  ["2028-01-14", null, null],
  ["2027-01-06", "2027-01-05", "Your first entry is on 5 Jan, so the list can’t start after that."],
])("validates the start date %s", (startDate, earliestEntryDate, expected) => {
  expect(getStartDateError(startDate, earliestEntryDate, "2027-01-14")).toBe(expected);
});
