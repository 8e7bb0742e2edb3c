import { useLocale } from "@/context/DeviceSettingsContext";
import { getAmountParts, joinAmountParts, type AmountParts } from "@/domain/moneyFormat";

interface PriceFormat {
  getPriceParts: (amountMinor: number) => AmountParts;
  formatPrice: (amountMinor: number) => string;
}

/** Formats amounts as the guides' text does: "$3" and "$2.50". */
export function usePriceFormat(currency: string): PriceFormat {
  const locale = useLocale();
  const getPriceParts = (amountMinor: number): AmountParts =>
    getAmountParts(amountMinor, currency, locale, { trimZeroFraction: true });

  return {
    getPriceParts,
    formatPrice: (amountMinor) => joinAmountParts(getPriceParts(amountMinor)),
  };
}
