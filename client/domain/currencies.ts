import currencyTable from "./currencies.json";

interface Currency {
  name: string;
  fractionDigits: number;
}

/** ISO 4217 data. `fractionDigits` is pinned, because a change would rescale stored amounts. */
const CURRENCIES = new Map<string, Currency>(Object.entries(currencyTable));

export const CURRENCY_CODES: readonly string[] = [...CURRENCIES.keys()];

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = CURRENCIES.get(code);
  if (!currency) throw new Error(`code must be an ISO 4217 currency code, received ${code}`);
  return currency;
}

export function getMinorUnitsPerMajor(currency: string): number {
  return 10 ** getCurrency(currency).fractionDigits;
}
