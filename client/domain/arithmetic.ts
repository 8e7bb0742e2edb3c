export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Integer division toward negative infinity. `divisor` must be positive. */
export function divideFloor(dividend: number, divisor: number): number {
  const remainder = ((dividend % divisor) + divisor) % divisor;
  return (dividend - remainder) / divisor;
}

/** Integer division toward positive infinity. `divisor` must be positive. */
export function divideCeil(dividend: number, divisor: number): number {
  return divideFloor(dividend + divisor - 1, divisor);
}

/** Integer division to the nearest integer, with halves rounded up. `divisor` must be positive. */
export function divideRound(dividend: number, divisor: number): number {
  return divideFloor(dividend + divideFloor(divisor, 2), divisor);
}

/** Returns `value / total` clamped to 0..1, for drawing only. Returns 0 if `total` is not positive. */
export function getFillRatio(value: number, total: number): number {
  return total > 0 ? Math.min(Math.max(value / total, 0), 1) : 0;
}

/** Returns `percent`% of a non-negative amount, rounded down, without exceeding 2^53 on the way. */
export function getPercentShare(amountMinor: number, percent: number): number {
  return divideFloor(amountMinor, 100) * percent + divideFloor((amountMinor % 100) * percent, 100);
}

/**
 * Splits the absolute value of `amountMinor` by `percents`, which must total 100. Each share is
 * rounded down, the last share above 0% receives the remainder, and the sign is restored.
 */
export function splitByPercents(amountMinor: number, percents: readonly number[]): number[] {
  const absoluteMinor = Math.abs(amountMinor);
  const shares = percents.map((percent) => getPercentShare(absoluteMinor, percent));
  shares[percents.findLastIndex((percent) => percent > 0)] += absoluteMinor - sumValues(shares);
  // `0 - share` avoids the -0 that `-share` produces.
  return amountMinor < 0 ? shares.map((share) => 0 - share) : shares;
}

/** Like `splitByPercents` for a non-negative amount, but the last share always gets the remainder. */
export function splitAllowance(allowanceMinor: number, percents: readonly number[]): number[] {
  const leadingShares = percents
    .slice(0, -1)
    .map((percent) => getPercentShare(allowanceMinor, percent));
  return [...leadingShares, allowanceMinor - sumValues(leadingShares)];
}

/**
 * Splits a non-negative amount in proportion to `weights`. No share exceeds its weight while
 * `amountMinor` is at most their sum. BigInt is required because the products can exceed 2^53.
 */
export function splitByWeights(amountMinor: number, weights: readonly number[]): number[] {
  let unassignedMinor = amountMinor;
  let unassignedWeight = sumValues(weights);
  return weights.map((weight) => {
    if (weight === 0) return 0;
    const share = Number((BigInt(unassignedMinor) * BigInt(weight)) / BigInt(unassignedWeight));
    unassignedMinor -= share;
    unassignedWeight -= weight;
    return share;
  });
}
