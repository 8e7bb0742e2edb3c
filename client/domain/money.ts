import { getCurrency } from "./currencies";
import { MAX_AMOUNT_MINOR } from "./limits";

export type AmountErrorCode =
  "empty" | "sign" | "invalidCharacter" | "invalidGrouping" | "tooManyDecimals" | "tooLarge";

export type AmountParseResult =
  { ok: true; amountMinor: number } | { ok: false; errorCode: AmountErrorCode };

/** A currency sign with an optional country prefix ("$", "US$"), or a symbol written in letters. */
const CURRENCY_SYMBOL_PATTERN =
  /^([a-z]{0,3}\p{Sc}|(kr|zł|kč|ft|lei|лв|fr|rs|rp|rm|r|tl|ksh|грн|руб|din|円|元|원|s\/)\.?)$/iu;
const AFFIX_PATTERN = /^(?:([^\d.,][^\d]*?)(?=\d|[.,]\d))?([\d.,' ]*\d[.,]?)(.*)$/;
/** Groups of three digits, or the Indian pattern with leading groups of two. */
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([.,' ])((\d{3}\1)*|(\d{2}\1)*)\d{3}$/;

/** Maps non-ASCII digits, spaces and apostrophes to ASCII, and drops the zero fraction of "80,-". */
function normalizeAmountText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, ".")
    .replace(/[’٬]/g, "'")
    .replace(/^(rs|fr|kr)\./i, "$1 ")
    .replace(/(\d)[.,][-–—]+(?!\d)/, "$1")
    .trim();
}

function isCurrencyAffix(affix: string, currency: string): boolean {
  return affix === "" || affix.toUpperCase() === currency || CURRENCY_SYMBOL_PATTERN.test(affix);
}

/** Returns the index of the decimal separator in `numberText`, or -1 if it has none. */
function findDecimalIndex(
  numberText: string,
  fractionDigits: number,
  decimalSeparator: string,
): number {
  const lastIndex = Math.max(numberText.lastIndexOf("."), numberText.lastIndexOf(","));
  if (lastIndex === -1) return -1;

  const separator = numberText[lastIndex];
  if (numberText.indexOf(separator) !== lastIndex) return -1;

  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText);
  const prefersDecimal =
    fractionDigits === 3 || (fractionDigits === 2 && separator === decimalSeparator);
  return isAmbiguous && !prefersDecimal ? -1 : lastIndex;
}

/** Parses a typed or pasted amount into minor units, without floating-point arithmetic. */
export function parseAmount(
  text: string,
  currency: string,
  decimalSeparator: string,
): AmountParseResult {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === "") return { ok: false, errorCode: "empty" };
  if (/[-+−–()]/.test(normalizedText)) return { ok: false, errorCode: "sign" };

  const [, prefix = "", rawNumberText, suffix = ""] = AFFIX_PATTERN.exec(normalizedText) ?? [];
  if (
    !rawNumberText ||
    ![prefix, suffix].every((affix) => isCurrencyAffix(affix.trim(), currency))
  ) {
    return { ok: false, errorCode: "invalidCharacter" };
  }

  const numberText = rawNumberText.trim();
  const { fractionDigits } = getCurrency(currency);
  const decimalIndex = findDecimalIndex(numberText, fractionDigits, decimalSeparator);
  const wholeText = decimalIndex === -1 ? numberText : numberText.slice(0, decimalIndex);
  const fractionText = decimalIndex === -1 ? "" : numberText.slice(decimalIndex + 1);

  const isWholeValid = /^\d*$/.test(wholeText) || GROUPED_DIGITS_PATTERN.test(wholeText);
  if (!isWholeValid || /\D/.test(fractionText)) return { ok: false, errorCode: "invalidGrouping" };
  if (fractionText.length > fractionDigits) return { ok: false, errorCode: "tooManyDecimals" };

  const amountMinor = Number(
    wholeText.replace(/\D/g, "") + fractionText.padEnd(fractionDigits, "0"),
  );
  if (amountMinor > MAX_AMOUNT_MINOR) return { ok: false, errorCode: "tooLarge" };
  return { ok: true, amountMinor };
}
