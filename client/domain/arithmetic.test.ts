import fc from "fast-check";

import { PROPERTY_OPTIONS } from "@test/arbitraries";

import {
  divideCeil,
  divideFloor,
  divideRound,
  splitAllowance,
  splitByPercents,
  splitByWeights,
  sumValues,
} from "./arithmetic";
import { MAX_AMOUNT_MINOR } from "./limits";

const amountArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
const percentsArbitrary = fc
  .tuple(fc.nat(100), fc.nat(100))
  .map(([first, second]) => [
    Math.min(first, second),
    Math.abs(first - second),
    100 - Math.max(first, second),
  ]);

it.each([
  [8, 4, { floor: 2, round: 2, ceil: 2 }],
  [9, 4, { floor: 2, round: 2, ceil: 3 }],
  [10, 4, { floor: 2, round: 3, ceil: 3 }],
  [7, 3, { floor: 2, round: 2, ceil: 3 }],
  [8, 3, { floor: 2, round: 3, ceil: 3 }],
  [-100, 3, { floor: -34, round: -33, ceil: -33 }],
])("divides %i by %i as %j", (dividend, divisor, expected) => {
  expect({
    floor: divideFloor(dividend, divisor),
    round: divideRound(dividend, divisor),
    ceil: divideCeil(dividend, divisor),
  }).toEqual(expected);
});

describe("splitByPercents", () => {
  it("gives the remainder to the last share above 0%", () => {
    expect(splitByPercents(101, [50, 50, 0])).toEqual([50, 51, 0]);
  });

  it("splits a negative amount like its absolute value", () => {
    expect(splitByPercents(-1301, [50, 30, 20, 0])).toEqual([-650, -390, -261, 0]);
  });
});

it("gives an allowance's remainder to Later, even at 0%", () => {
  expect(splitAllowance(101, [50, 50, 0])).toEqual([50, 50, 1]);
});

it.each([splitByPercents, splitAllowance])("returns shares that total the amount (%p)", (split) => {
  fc.assert(
    fc.property(amountArbitrary, percentsArbitrary, (amountMinor, percents) => {
      expect(sumValues(split(amountMinor, percents))).toBe(amountMinor);
    }),
    PROPERTY_OPTIONS,
  );
});

describe("splitByWeights", () => {
  it("never assigns more than a weight", () => {
    expect(splitByWeights(10, [5, 5, 1])).toEqual([4, 5, 1]);
  });

  it("is exact where the products exceed 2^53", () => {
    expect(splitByWeights(9_999_999_999, [3_333_333_331, 6_666_666_668])).toEqual([
      3_333_333_331, 6_666_666_668,
    ]);
  });
});
