import { useLocale } from "@/context/DeviceSettingsContext";
import { getAmountParts, joinAmountParts, type AmountParts } from "@/domain/format/moneyFormat";
import type { Rate } from "@/domain/learning/activities";

interface PriceFormat {
  getPriceParts: (amountMinor: number) => AmountParts;
  formatPrice: (amountMinor: number) => string;
  /** Returns "?" without a rate. */
  formatRate: (rate: Rate | undefined) => string;
}

/** Formats amounts as the guides' text does: "$3" and "$2.50". */
export function usePriceFormat(currency: string): PriceFormat {
  const locale = useLocale();
  const getPriceParts = (amountMinor: number): AmountParts =>
    getAmountParts(amountMinor, currency, locale, { trimZeroFraction: true });

  const formatPrice = (amountMinor: number): string => joinAmountParts(getPriceParts(amountMinor));

  function formatRate(rate: Rate | undefined): string {
    if (!rate) return "?";
    return `${rate.isRounded ? "about " : ""}${formatPrice(rate.amountMinor)}`;
  }

  return { getPriceParts, formatPrice, formatRate };
}
