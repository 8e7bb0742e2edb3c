import * as z from "zod";

import { isCurrencyCode } from "../currencies";
import { MAX_AMOUNT_MINOR, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "../limits";

export const idSchema = z.guid();
/** An entry's reference to another record. Matching the id pattern on each one slows the launch. */
export const referenceSchema = z.string().length(36);
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
export const weekdaySchema = z.int().min(0).max(6);
export const percentSchema = z.int().min(0).max(100);
export const amountSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);
export const currencySchema = z
  .string()
  .refine(isCurrencyCode, "Expected an ISO 4217 currency code");
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);

/** A file name in the app's photo directory. The pattern excludes path separators. */
export const photoRefSchema = z.string().regex(/^[\w-]{1,64}\.jpg$/);
