import { getCurrency } from "../currencies";
import {
  formatPlainAmount,
  getCurrencyAffixes,
  groupDigits,
  type AmountParts,
} from "../format/moneyFormat";
import { MAX_AMOUNT_MINOR } from "../limits";
import type { Locale } from "../locale";

// Keypad text holds digits and at most one ".", whatever separator the keypad displays.

export const KEYPAD_KEYS = [
  "1",
  "2",
  "3",
  "4",
  "5",
  "6",
  "7",
  "8",
  "9",
  ".",
  "0",
  "backspace",
] as const;
export type KeypadKey = (typeof KEYPAD_KEYS)[number];

/** One digit beyond the limit is accepted, so that the user sees the message about the limit. */
const MAX_DIGIT_COUNT = String(MAX_AMOUNT_MINOR).length + 1;

/** Returns the text after a key press. A key that would make the text malformed is ignored. */
export function applyKeypadKey(text: string, key: KeypadKey, currency: string): string {
  const { fractionDigits } = getCurrency(currency);
  const [whole, fraction] = text.split(".");
  const hasSeparator = text.includes(".");

  if (key === "backspace") return text.slice(0, -1);
  if (key === ".") return hasSeparator || fractionDigits === 0 ? text : `${whole || "0"}.`;
  if (hasSeparator) return fraction.length < fractionDigits ? text + key : text;
  if (whole === "0") return key;
  return whole.length + fractionDigits < MAX_DIGIT_COUNT ? text + key : text;
}

export function toKeypadText(amountMinor: number, currency: string): string {
  return amountMinor === 0
    ? ""
    : formatPlainAmount(amountMinor, currency, ".").replace(/\.0+$/, "");
}

/** Returns the display form of `text`, which shows exactly the digits typed so far. */
export function getKeypadAmountParts(text: string, currency: string, locale: Locale): AmountParts {
  const [whole, fraction] = text.split(".");
  return {
    ...getCurrencyAffixes(currency, locale),
    whole: groupDigits(whole || "0", locale.groupSeparator),
    fraction: text.includes(".") ? locale.decimalSeparator + fraction : "",
  };
}

/** "0" and "0." are prefixes of a valid amount, so a form reports them only after a submit. */
export function hasNonZeroDigit(text: string): boolean {
  return /[1-9]/.test(text);
}
