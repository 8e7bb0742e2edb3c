import { getCurrency } from "../currencies";
import type { Locale } from "../locale";

/** The pieces of a displayed amount, in reading order. `fraction` includes the decimal separator. */
export interface AmountParts {
  prefix: string;
  whole: string;
  fraction: string;
  suffix: string;
}

export interface AmountFormatOptions {
  /** Prefixes a positive amount with "+". */
  showPlusSign?: boolean;
  /** Omits a fraction that is all zeros: "$45" instead of "$45.00". */
  trimZeroFraction?: boolean;
}

type CurrencyAffixes = Pick<AmountParts, "prefix" | "suffix">;

const MINUS_SIGN = "−";
const affixCache = new Map<string, CurrencyAffixes>();

/**
 * Returns the currency symbol and its position. This is the only use of `Intl` for money: digits
 * come from the integer amount, so they are exact and use the device's separators.
 */
export function getCurrencyAffixes(currency: string, { languageTag }: Locale): CurrencyAffixes {
  const cacheKey = `${languageTag} ${currency}`;
  const cachedAffixes = affixCache.get(cacheKey);
  if (cachedAffixes) return cachedAffixes;

  const sample = new Intl.NumberFormat(languageTag, {
    style: "currency",
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  const [prefix, suffix] = sample.replace(/\p{Cf}/gu, "").split(/\p{Nd}/u);
  const affixes = { prefix, suffix };
  affixCache.set(cacheKey, affixes);
  return affixes;
}

export function groupDigits(digits: string, groupSeparator: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
}

function splitDigits(amountMinor: number, currency: string): { whole: string; fraction: string } {
  const { fractionDigits } = getCurrency(currency);
  const digits = String(Math.abs(amountMinor)).padStart(fractionDigits + 1, "0");
  const wholeLength = digits.length - fractionDigits;
  return { whole: digits.slice(0, wholeLength), fraction: digits.slice(wholeLength) };
}

function getSign(amountMinor: number, showPlusSign: boolean): string {
  if (amountMinor < 0) return MINUS_SIGN;
  return showPlusSign && amountMinor > 0 ? "+" : "";
}

export function getAmountParts(
  amountMinor: number,
  currency: string,
  locale: Locale,
  { showPlusSign = false, trimZeroFraction = false }: AmountFormatOptions = {},
): AmountParts {
  const { prefix, suffix } = getCurrencyAffixes(currency, locale);
  const { whole, fraction } = splitDigits(amountMinor, currency);
  const isFractionHidden = fraction === "" || (trimZeroFraction && Number(fraction) === 0);
  return {
    prefix: getSign(amountMinor, showPlusSign) + prefix,
    whole: groupDigits(whole, locale.groupSeparator),
    fraction: isFractionHidden ? "" : locale.decimalSeparator + fraction,
    suffix,
  };
}

export function joinAmountParts({ prefix, whole, fraction, suffix }: AmountParts): string {
  return prefix + whole + fraction + suffix;
}

/** Returns "$1,234.50" or "1.234,50 €". */
export function formatAmount(
  amountMinor: number,
  currency: string,
  locale: Locale,
  options?: AmountFormatOptions,
): string {
  return joinAmountParts(getAmountParts(amountMinor, currency, locale, options));
}

/** A negative balance reads "$1.00 over" instead of having a sign. */
export function getBalanceParts(
  amountMinor: number,
  currency: string,
  locale: Locale,
): AmountParts {
  const parts = getAmountParts(Math.abs(amountMinor), currency, locale);
  return amountMinor < 0 ? { ...parts, suffix: `${parts.suffix} over` } : parts;
}

export function formatBalance(amountMinor: number, currency: string, locale: Locale): string {
  return joinAmountParts(getBalanceParts(amountMinor, currency, locale));
}

/** Returns "1234.50": no symbol and no grouping, for text fields and CSV cells. */
export function formatPlainAmount(
  amountMinor: number,
  currency: string,
  decimalSeparator: string,
): string {
  const { whole, fraction } = splitDigits(amountMinor, currency);
  const sign = amountMinor < 0 ? "-" : "";
  return sign + (fraction === "" ? whole : whole + decimalSeparator + fraction);
}
