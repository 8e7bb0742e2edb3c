import { sumValues } from "../arithmetic";
import { addYears, type IsoDate } from "../dates";
import { formatShortDate } from "../format/dateFormat";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MIN_START_DATE } from "../limits";

// Each `get…Error` function returns the message to show beside a field, or null for valid input.

function getLengthError(text: string, maxLength: number): string | null {
  const excessLength = text.trim().length - maxLength;
  return excessLength > 0
    ? `Keep it to ${maxLength} characters. That’s ${excessLength} too many.`
    : null;
}

export function getNameError(name: string): string | null {
  return name.trim() === "" ? "Give it a name." : getLengthError(name, MAX_NAME_LENGTH);
}

export function getNoteError(note: string): string | null {
  return getLengthError(note, MAX_NOTE_LENGTH);
}

/** Returns null unless `text` is a non-negative whole number. */
export function parseWholeNumber(text: string): number | null {
  const digits = text.normalize("NFKC").trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}

export interface PercentsValidation {
  /** 0 for a blank or invalid field. */
  percents: number[];
  errorMessage: string | null;
}

/** Validates percentage fields that must total 100. */
export function validatePercents(texts: readonly string[]): PercentsValidation {
  const parsedPercents = texts.map((text) => parseWholeNumber(text.replace("%", "").trim() || "0"));
  const percents = parsedPercents.map((percent) => percent ?? 0);
  if (parsedPercents.includes(null))
    return { percents, errorMessage: "Use whole numbers from 0 to 100." };

  const total = sumValues(percents);
  const correction = total > 100 ? `Take off ${total - 100}%` : `Add ${100 - total}%`;
  return {
    percents,
    errorMessage: total === 100 ? null : `That adds up to ${total}%. ${correction}.`,
  };
}

export function getStartDateError(
  startDate: IsoDate,
  earliestEntryDate: IsoDate | null,
  today: IsoDate,
): string | null {
  if (startDate < MIN_START_DATE) return "Pick a start date in 2000 or later.";
  if (startDate > addYears(today, 1)) return "A list can start up to a year from today.";
  if (earliestEntryDate !== null && startDate > earliestEntryDate) {
    return `Your first entry is on ${formatShortDate(earliestEntryDate, today)}, so the list can’t start after that.`;
  }
  return null;
}

/** `storedDate` is accepted, because it can be after `today` once the user has traveled west. */
export function getFutureDateError(
  date: IsoDate,
  storedDate: IsoDate | null,
  today: IsoDate,
): string | null {
  return date > today && date !== storedDate ? "Pick today or an earlier day." : null;
}

export function hasErrors(errors: Record<string, string | null>): boolean {
  return Object.values(errors).some((message) => message !== null);
}
