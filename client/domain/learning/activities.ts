import { divideCeil, divideRound } from "../arithmetic";
import { parseWholeNumber } from "../forms/fieldValidation";

export const WEEKS_PER_YEAR = 52;
/** Keeps `quantity × MAX_AMOUNT_MINOR` below 2^53. */
export const MAX_QUANTITY = 100_000;
const COMPARED_UNIT_COUNTS = [1, 10, 100, 1000];

/** The result of a division, rounded half up to a minor unit. */
export interface Rate {
  amountMinor: number;
  isRounded: boolean;
}

function getRate(totalMinor: number, divisor: number): Rate {
  return {
    amountMinor: divideRound(totalMinor, divisor),
    isRounded: totalMinor % divisor !== 0,
  };
}

export function getHabitCost(
  priceMinor: number,
  timesPerWeek: number,
): { weeklyMinor: number; yearlyMinor: number } {
  const weeklyMinor = priceMinor * timesPerWeek;
  return { weeklyMinor, yearlyMinor: weeklyMinor * WEEKS_PER_YEAR };
}

/** Rounds `weekCount` up. `weeklyMinor` must be positive. */
export function getWeeksToGoal(
  targetMinor: number,
  weeklyMinor: number,
): { weekCount: number; surplusMinor: number } {
  const weekCount = divideCeil(targetMinor, weeklyMinor);
  return { weekCount, surplusMinor: weekCount * weeklyMinor - targetMinor };
}

/** `hourlyRate` is an absolute value. It is a loss when `profitMinor` is negative. */
export function getHourlyPay(
  payMinor: number,
  costsMinor: number,
  halfHourCount: number,
): { profitMinor: number; hourlyRate: Rate } {
  const profitMinor = payMinor - costsMinor;
  return { profitMinor, hourlyRate: getRate(2 * Math.abs(profitMinor), halfHourCount) };
}

export interface Pack {
  priceMinor: number;
  quantity: number;
}

export interface UnitPriceComparison {
  /** The number of units that `rates` price. It exceeds 1 when rounding would hide a difference. */
  unitCount: number;
  rates: Rate[];
  /** Null when the exact unit prices are equal. */
  cheaperIndex: number | null;
}

export function compareUnitPrices(first: Pack, second: Pack): UnitPriceComparison {
  const difference = first.priceMinor * second.quantity - second.priceMinor * first.quantity;
  const cheaperIndex = difference === 0 ? null : Number(difference > 0);
  const candidates = COMPARED_UNIT_COUNTS.map((unitCount) => ({
    unitCount,
    rates: [first, second].map((pack) => getRate(pack.priceMinor * unitCount, pack.quantity)),
    cheaperIndex,
  }));

  return (
    candidates.find(
      ({ rates }) =>
        rates.every((rate) => rate.amountMinor > 0 || !rate.isRounded) &&
        (difference === 0 || rates[0].amountMinor !== rates[1].amountMinor),
    ) ?? candidates[candidates.length - 1]
  );
}

/** Accepts grouped digits such as "1,200". `quantity` is 0 when the text is invalid. */
export function validateQuantity(text: string): { quantity: number; errorMessage: string | null } {
  const quantity = parseWholeNumber(text.trim().replace(/[.,'’\s](?=\d{3}$)/, ""));
  if (!quantity) return { quantity: 0, errorMessage: "Use a whole number, 1 or more." };
  if (quantity > MAX_QUANTITY) {
    return { quantity: 0, errorMessage: `The most you can enter is ${MAX_QUANTITY}.` };
  }
  return { quantity, errorMessage: null };
}

/** By part index, the parts that absorb a change. Essentials come last, as the least flexible. */
const COUNTERPART_INDEXES = [
  [1, 2],
  [2, 0],
  [1, 0],
];

/** Sets one of three percentages in `PARTS` order, and adjusts the others to keep a total of 100. */
export function rebalancePercents(
  percents: readonly number[],
  partIndex: number,
  percent: number,
): number[] {
  const [primaryIndex, secondaryIndex] = COUNTERPART_INDEXES[partIndex];
  const result = [...percents];
  result[partIndex] = percent;
  result[secondaryIndex] = Math.min(percents[secondaryIndex], 100 - percent);
  result[primaryIndex] = 100 - percent - result[secondaryIndex];
  return result;
}
