import { getCurrency } from "../currencies";
import { formatAmount } from "../format/moneyFormat";
import { MAX_AMOUNT_MINOR } from "../limits";
import type { Locale } from "../locale";
import { parseAmount, type AmountErrorCode } from "../money";

export interface AmountValidation {
  /** 0 when the text is not an amount. */
  amountMinor: number;
  /** The message to show beside the field, or null when the amount is valid. */
  errorMessage: string | null;
}

function getErrorMessage(errorCode: AmountErrorCode, currency: string, locale: Locale): string {
  const { fractionDigits } = getCurrency(currency);
  switch (errorCode) {
    case "empty":
      return "Type an amount.";
    case "sign":
      return "Leave out the plus or minus sign.";
    case "invalidCharacter":
      return "Use numbers only, with no letters or other symbols.";
    case "invalidGrouping":
      return "Check the commas, dots and spaces in that amount.";
    case "tooManyDecimals":
      return fractionDigits === 0
        ? `${currency} has no decimals. Use a whole number.`
        : `Use at most ${fractionDigits} decimals.`;
    case "tooLarge":
      return `The most you can enter is ${formatAmount(MAX_AMOUNT_MINOR, currency, locale)}.`;
  }
}

/** The validation rule of every amount field. */
export function validateAmount(
  text: string,
  currency: string,
  locale: Locale,
  { allowZero = false }: { allowZero?: boolean } = {},
): AmountValidation {
  const result = parseAmount(text, currency, locale.decimalSeparator);
  if (!result.ok) {
    return { amountMinor: 0, errorMessage: getErrorMessage(result.errorCode, currency, locale) };
  }
  const isRejectedZero = result.amountMinor === 0 && !allowZero;
  return {
    amountMinor: result.amountMinor,
    errorMessage: isRejectedZero ? "The amount needs to be more than 0." : null,
  };
}
