import { GERMAN_LOCALE, US_LOCALE } from "@test/builders";

import { formatCompactAmount, formatCompactDigits } from "./compactAmount";

describe("formatCompactDigits", () => {
  it.each([
    [250, "USD", "2.50"],
    [99_999, "USD", "999.99"],
    [115_000, "USD", "1.2k"],
    [123_456, "USD", "1.2k"],
    [12_345, "JPY", "12,345"],
    [265_433, "JPY", "265k"],
    [999_999, "JPY", "1M"],
    [1_234_567, "JPY", "1.2M"],
    [9_999_999_999, "JPY", "10B"],
    [123_456, "KWD", "123"],
  ])("formats %i %s as %s", (amountMinor, currency, expected) => {
    expect(formatCompactDigits(amountMinor, currency, US_LOCALE)).toBe(expected);
  });

  it("uses the region's decimal separator", () => {
    expect(formatCompactDigits(1_234_567, "JPY", GERMAN_LOCALE)).toBe("1,2M");
  });
});

describe("formatCompactAmount", () => {
  it.each([
    [2000, "USD", "$20"],
    [-500, "USD", "−$5"],
    [-1_500_000, "JPY", "−¥1.5M"],
  ])("formats %i %s as %s", (amountMinor, currency, expected) => {
    expect(formatCompactAmount(amountMinor, currency, US_LOCALE)).toBe(expected);
  });
});
