import {
  compareUnitPrices,
  getHabitCost,
  getHourlyPay,
  getWeeksToGoal,
  rebalancePercents,
  validateQuantity,
} from "./activities";

it("totals a habit over 52 weeks", () => {
  expect(getHabitCost(300, 3)).toEqual({ weeklyMinor: 900, yearlyMinor: 46_800 });
});

it.each([
  [1800, 600, { weekCount: 3, surplusMinor: 0 }],
  [2000, 300, { weekCount: 7, surplusMinor: 100 }],
  [100, 500, { weekCount: 1, surplusMinor: 400 }],
])("rounds up the weeks to save %d at %d a week", (targetMinor, weeklyMinor, expected) => {
  expect(getWeeksToGoal(targetMinor, weeklyMinor)).toEqual(expected);
});

describe("getHourlyPay", () => {
  it("subtracts the costs before dividing", () => {
    expect(getHourlyPay(2600, 200, 8).hourlyRate).toEqual({ amountMinor: 600, isRounded: false });
  });

  it("flags a rounded rate", () => {
    expect(getHourlyPay(1000, 0, 3).hourlyRate).toEqual({ amountMinor: 667, isRounded: true });
  });

  it("reports a loss when the costs exceed the pay", () => {
    expect(getHourlyPay(1000, 1600, 4)).toEqual({
      profitMinor: -600,
      hourlyRate: { amountMinor: 300, isRounded: false },
    });
  });
});

describe("compareUnitPrices", () => {
  it("finds the cheaper unit in the smaller pack", () => {
    const comparison = compareUnitPrices(
      { priceMinor: 300, quantity: 4 },
      { priceMinor: 800, quantity: 10 },
    );

    expect(comparison).toMatchObject({
      unitCount: 1,
      cheaperIndex: 0,
      rates: [{ amountMinor: 75 }, { amountMinor: 80 }],
    });
  });

  it("reports a tie", () => {
    const comparison = compareUnitPrices(
      { priceMinor: 150, quantity: 1 },
      { priceMinor: 1200, quantity: 8 },
    );

    expect(comparison).toMatchObject({ unitCount: 1, cheaperIndex: null });
  });

  it("prices more units when rounding would hide the difference", () => {
    const comparison = compareUnitPrices(
      { priceMinor: 499, quantity: 500 },
      { priceMinor: 999, quantity: 1200 },
    );

    expect(comparison).toMatchObject({
      unitCount: 10,
      cheaperIndex: 1,
      rates: [{ amountMinor: 10 }, { amountMinor: 8 }],
    });
  });

  it("prices one unit when a pack is free", () => {
    const comparison = compareUnitPrices(
      { priceMinor: 1300, quantity: 4 },
      { priceMinor: 0, quantity: 4 },
    );

    expect(comparison).toMatchObject({ unitCount: 1, cheaperIndex: 1 });
  });
});

describe("validateQuantity", () => {
  it.each(["1200", " 1200 ", "1,200", "1.200", "1 200", "１２００"])("parses %j", (text) => {
    expect(validateQuantity(text)).toEqual({ quantity: 1200, errorMessage: null });
  });

  it.each(["", "0", "2.5", "-3", "many"])("rejects %j", (text) => {
    expect(validateQuantity(text).errorMessage).toBe("Use a whole number, 1 or more.");
  });

  it("rejects a quantity above the limit", () => {
    expect(validateQuantity("100001").errorMessage).toBe("The most you can enter is 100000.");
  });
});

it.each([
  { percents: [50, 30, 20], partIndex: 0, percent: 55, expected: [55, 25, 20] },
  { percents: [50, 30, 20], partIndex: 1, percent: 25, expected: [50, 25, 25] },
  { percents: [50, 30, 20], partIndex: 2, percent: 25, expected: [50, 25, 25] },
  { percents: [95, 0, 5], partIndex: 0, percent: 100, expected: [100, 0, 0] },
  { percents: [100, 0, 0], partIndex: 2, percent: 5, expected: [95, 0, 5] },
])("rebalances $percents to $expected", ({ percents, partIndex, percent, expected }) => {
  expect(rebalancePercents(percents, partIndex, percent)).toEqual(expected);
});
