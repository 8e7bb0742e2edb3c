import { CURRENCY_CODES } from "../currencies";
import { scaleExamplePrice } from "./examplePrices";

it.each([
  ["USD", 250],
  ["SEK", 2500],
  ["JPY", 250],
  ["KRW", 2500],
  ["IDR", 2_500_000],
  ["KWD", 250],
  ["TND", 2500],
])("scales 2.50 in %s to %d minor units", (currency, expectedMinor) => {
  expect(scaleExamplePrice(250, currency)).toBe(expectedMinor);
});

it("scales one hundredth to whole minor units in every currency", () => {
  const inexactCodes = CURRENCY_CODES.filter(
    (code) => !Number.isInteger(scaleExamplePrice(1, code)),
  );

  expect(inexactCodes).toEqual([]);
});
