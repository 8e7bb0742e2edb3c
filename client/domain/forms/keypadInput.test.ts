import { GERMAN_LOCALE } from "@test/builders";

import { applyKeypadKey, getKeypadAmountParts, toKeypadText } from "./keypadInput";
import { joinAmountParts } from "../format/moneyFormat";

it.each([
  ["", ".", "USD", "0."],
  ["0", "5", "USD", "5"],
  ["3.2", ".", "USD", "3.2"],
  ["3.20", "5", "USD", "3.20"],
  ["3.20", "5", "KWD", "3.205"],
  ["3", ".", "JPY", "3"],
  ["3.", "backspace", "USD", "3"],
  ["", "backspace", "USD", ""],
  ["999999999", "9", "USD", "999999999"],
] as const)("turns %j and key %j in %s into %j", (text, key, currency, expected) => {
  expect(applyKeypadKey(text, key, currency)).toBe(expected);
});

it.each([
  [600, "USD", "6"],
  [320, "USD", "3.20"],
  [1000, "JPY", "1000"],
  [0, "USD", ""],
])("converts %i %s to keypad text %j", (amountMinor, currency, expected) => {
  expect(toKeypadText(amountMinor, currency)).toBe(expected);
});

it("displays typed digits with the region's separators", () => {
  expect(joinAmountParts(getKeypadAmountParts("1234.5", "EUR", GERMAN_LOCALE))).toBe(
    "1.234,5\u00a0€",
  );
});
