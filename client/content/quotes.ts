import { buildDate, countDays, getYear, type IsoDate } from "@/domain/dates";

import quotes from "./quotes.json";

export interface Quote {
  id: string;
  text: string;
  author: string;
  source: string;
  year: string | null;
  translator: string | null;
  sourceUrl: string;
}

export const QUOTES: readonly Quote[] = quotes;

/** Returns the quote at index `dayOfYear mod count`, where 1 January is day 1. */
export function getDailyQuote(date: IsoDate): Quote {
  const dayOfYear = countDays({ startDate: buildDate(getYear(date), 1, 1), endDate: date });
  return QUOTES[dayOfYear % QUOTES.length];
}

/** Returns the author and the book's title, without the chapter details that follow it in `source`. */
export function formatShortAttribution({ author, source }: Quote): string {
  return `${author}, ${source.split(",")[0]}`;
}
