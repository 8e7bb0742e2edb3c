import { QUOTES, type Quote } from "./quotes";

/** Returns every other quote, going backward through the daily rotation from `dailyQuote`. */
export function getArchivedQuotes(dailyQuote: Quote): Quote[] {
  const index = QUOTES.indexOf(dailyQuote);
  return [...QUOTES.slice(index + 1), ...QUOTES.slice(0, index)].reverse();
}

export function formatQuoteSource({ source, year, translator }: Quote): string {
  return source + (year ? ` (${year})` : "") + (translator ? `, translated by ${translator}` : "");
}

export function formatQuoteCitation(quote: Quote): string {
  return `“${quote.text}”\n${quote.author}, ${formatQuoteSource(quote)}`;
}
