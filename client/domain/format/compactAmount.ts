import { divideRound } from "../arithmetic";
import { getMinorUnitsPerMajor } from "../currencies";
import type { Locale } from "../locale";
import { getAmountParts, joinAmountParts, type AmountParts } from "./moneyFormat";

const MAX_DIGITS_LENGTH = 6;
const MAGNITUDES = [
  { symbol: "", factor: 1 },
  { symbol: "k", factor: 1e3 },
  { symbol: "M", factor: 1e6 },
  { symbol: "B", factor: 1e9 },
  { symbol: "T", factor: 1e12 },
];

/** Replaces digits longer than `MAX_DIGITS_LENGTH` with a rounded form, such as "265k" or "1.2M". */
function abbreviateParts(
  parts: AmountParts,
  amountMinor: number,
  currency: string,
  { decimalSeparator }: Locale,
): AmountParts {
  if (parts.whole.length + parts.fraction.length <= MAX_DIGITS_LENGTH) return parts;

  // Rounding precedes the choice of magnitude, so that 999,999 becomes "1M" instead of "1000k".
  const absoluteMinor = Math.abs(amountMinor);
  const minorPerMajor = getMinorUnitsPerMajor(currency);
  const { symbol, factor } =
    MAGNITUDES.find(
      (magnitude) => divideRound(absoluteMinor, magnitude.factor * minorPerMajor) < 1000,
    ) ?? MAGNITUDES[MAGNITUDES.length - 1];
  const unitMinor = factor * minorPerMajor;
  const tenthCount = divideRound(absoluteMinor * 10, unitMinor);
  const digits = String(
    tenthCount < 1000 ? tenthCount / 10 : divideRound(absoluteMinor, unitMinor),
  );
  return { ...parts, whole: digits.replace(".", decimalSeparator) + symbol, fraction: "" };
}

/** Returns at most six characters and no currency symbol: "2.50", "12,345", "265k" or "1.2M". */
export function formatCompactDigits(amountMinor: number, currency: string, locale: Locale): string {
  const parts = getAmountParts(amountMinor, currency, locale);
  const { whole, fraction } = abbreviateParts(parts, amountMinor, currency, locale);
  return whole + fraction;
}

/** Returns a short amount for a chart axis: "$20", "−$5" or "¥1.5M". */
export function formatCompactAmount(amountMinor: number, currency: string, locale: Locale): string {
  const parts = getAmountParts(amountMinor, currency, locale, { trimZeroFraction: true });
  return joinAmountParts(abbreviateParts(parts, amountMinor, currency, locale));
}
