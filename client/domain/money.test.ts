import fc from "fast-check";

import { PROPERTY_OPTIONS } from "@test/arbitraries";
import { GERMAN_LOCALE, US_LOCALE } from "@test/builders";

import { formatAmount } from "./format/moneyFormat";
import { MAX_AMOUNT_MINOR } from "./limits";
import { parseAmount } from "./money";

describe.each([".", ","])("with device separator %j", (decimalSeparator) => {
  it.each([
    ["12.5", 1250],
    ["12,50", 1250],
    ["$12.50", 1250],
    ["12,50 kr", 1250],
    [".5", 50],
    ["$.5", 50],
    ["12.", 1200],
    ["80,-", 8000],
    ["80,– €", 8000],
    ["0", 0],
    ["1,234.56", 123456],
    ["1.234,56", 123456],
    ["1 234,56", 123456],
    ["1\u202f234,56\u00a0€", 123456],
    ["1’234.50", 123450],
    ["1,23,456.78", 12345678],
    ["1,234,567", 123456700],
    ["  usd 7 \n", 700],
    ["Rs.50", 5000],
    ["１２．５", 1250],
    ["١٢٫٥", 1250],
    ["0.29", 29],
    ["99999999.99", 9999999999],
  ])("parses %j as %i", (text, amountMinor) => {
    expect(parseAmount(text, "USD", decimalSeparator)).toEqual({ ok: true, amountMinor });
  });

  it.each([
    [" ", "empty"],
    ["-5", "sign"],
    ["+5", "sign"],
    ["−$5", "sign"],
    ["12k", "invalidCharacter"],
    ["1e3", "invalidCharacter"],
    ["1o.50", "invalidCharacter"],
    ["five", "invalidCharacter"],
    [".", "invalidCharacter"],
    ["12 EUR", "invalidCharacter"],
    ["1.2.3", "invalidGrouping"],
    ["12 50", "invalidGrouping"],
    ["1,23.45", "invalidGrouping"],
    ["1.2345", "tooManyDecimals"],
    ["0,500", "tooManyDecimals"],
    ["100000000", "tooLarge"],
  ])("rejects %j with %s", (text, errorCode) => {
    expect(parseAmount(text, "USD", decimalSeparator)).toEqual({ ok: false, errorCode });
  });
});

describe("a lone separator before three digits", () => {
  it("groups thousands when it is not the device's decimal separator", () => {
    expect(parseAmount("1,500", "USD", ".")).toEqual({ ok: true, amountMinor: 150000 });
  });

  it("has too many decimals when it is the device's decimal separator", () => {
    expect(parseAmount("1,500", "EUR", ",")).toEqual({ ok: false, errorCode: "tooManyDecimals" });
  });

  it("groups thousands in a currency without decimals", () => {
    expect(parseAmount("1,500", "JPY", ",")).toEqual({ ok: true, amountMinor: 1500 });
  });

  it("is the decimal separator in a three-decimal currency", () => {
    expect(parseAmount("1,500", "KWD", ".")).toEqual({ ok: true, amountMinor: 1500 });
  });
});

it("rejects decimals in a currency without them", () => {
  expect(parseAmount("12.5", "JPY", ".")).toEqual({ ok: false, errorCode: "tooManyDecimals" });
});

it("parses every amount that the app displays", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom("USD", "EUR", "JPY", "KWD", "SEK", "BRL"),
      fc.constantFrom(US_LOCALE, GERMAN_LOCALE),
      (amountMinor, currency, locale) => {
        const text = formatAmount(amountMinor, currency, locale);
        expect(parseAmount(text, currency, locale.decimalSeparator)).toEqual({
          ok: true,
          amountMinor,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});
