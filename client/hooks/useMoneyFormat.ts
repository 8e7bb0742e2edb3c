import { useLocale } from "@/context/DeviceSettingsContext";
import { formatAmount, formatBalance, type AmountFormatOptions } from "@/domain/format/moneyFormat";

export interface MoneyFormat {
  formatAmount: (amountMinor: number, options?: AmountFormatOptions) => string;
  formatBalance: (amountMinor: number) => string;
}

/** Returns the amount formatters, bound to `currency` and the device's locale. */
export function useMoneyFormat(currency: string): MoneyFormat {
  const locale = useLocale();
  return {
    formatAmount: (amountMinor, options) => formatAmount(amountMinor, currency, locale, options),
    formatBalance: (amountMinor) => formatBalance(amountMinor, currency, locale),
  };
}
