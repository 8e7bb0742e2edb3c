import { GERMAN_LOCALE, US_LOCALE } from "@test/builders";

import { GUIDES, LESSONS } from "./catalog";
import { formatMoneyTokens, localizeContent } from "./moneyTokens";

it.each([
  ["USD", "3 × $2.50 + $0.05 − $7"],
  ["JPY", "3 × ¥250 + ¥5 − ¥700"],
  ["KRW", "3 × ₩2,500 + ₩50 − ₩7,000"],
  ["INR", "3 × ₹25 + ₹0.50 − ₹70"],
])("formats every token in %s", (currency, expectedText) => {
  expect(formatMoneyTokens("3 × {2.50} + {0.05} − {7}", currency, US_LOCALE)).toBe(expectedText);
});

it("uses the region's separator and symbol position", () => {
  expect(formatMoneyTokens("{2.50}", "EUR", GERMAN_LOCALE)).toBe("2,50\u00a0€");
});

it("leaves no token in any guide or lesson", () => {
  const contents = [...GUIDES, ...LESSONS].map((content) =>
    localizeContent(content, "USD", US_LOCALE),
  );

  expect(JSON.stringify(contents)).not.toMatch(/\{\d/);
});
