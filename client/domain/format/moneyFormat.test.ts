import { GERMAN_LOCALE, US_LOCALE } from "@test/builders";

import { formatAmount, formatBalance, formatPlainAmount } from "./moneyFormat";

it.each([
  [123450, "USD", "$1,234.50"],
  [5, "USD", "$0.05"],
  [-150, "USD", "−$1.50"],
  [1234567, "JPY", "¥1,234,567"],
  [1500, "KWD", "KWD\u00a01.500"],
])("formats %i %s as %s", (amountMinor, currency, expected) => {
  expect(formatAmount(amountMinor, currency, US_LOCALE)).toBe(expected);
});

it("uses the region's separators and symbol position", () => {
  expect(formatAmount(123450, "EUR", GERMAN_LOCALE)).toBe("1.234,50\u00a0€");
});

it("takes fraction digits from ISO 4217 where Intl differs", () => {
  expect(formatPlainAmount(1500, "IQD", ".")).toBe("1.500");
});

it("omits a zero fraction on request", () => {
  expect(formatAmount(4500, "USD", US_LOCALE, { trimZeroFraction: true })).toBe("$45");
});

it("words a negative balance as over", () => {
  expect(formatBalance(-100, "USD", US_LOCALE)).toBe("$1.00 over");
});
