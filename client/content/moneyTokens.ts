import { formatAmount } from "@/domain/format/moneyFormat";
import { scaleExamplePrice } from "@/domain/learning/examplePrices";
import type { Locale } from "@/domain/locale";

import type { Content } from "./schema";

const MONEY_TOKEN_PATTERN = /\{(\d+)(?:\.(\d\d))?\}/g;

export function formatMoneyTokens(text: string, currency: string, locale: Locale): string {
  return text.replace(MONEY_TOKEN_PATTERN, (_token, whole: string, fraction: string = "00") =>
    formatAmount(scaleExamplePrice(Number(whole + fraction), currency), currency, locale, {
      trimZeroFraction: true,
    }),
  );
}

/** Returns a copy of `content` with the money tokens of every string formatted in `currency`. */
export function localizeContent(content: Content, currency: string, locale: Locale): Content {
  return JSON.parse(JSON.stringify(content), (_key, value: unknown) =>
    typeof value === "string" ? formatMoneyTokens(value, currency, locale) : value,
  );
}
