import { groupDigits } from "./moneyFormat";

/** Returns "1 day" or "1,826 days". The text is English, so the group separator is too. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupDigits(String(count), ",")} ${count === 1 ? singular : plural}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
