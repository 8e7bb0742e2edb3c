import type * as z from "zod";

import { COLLECTION_NAMES } from "./collections";
import { formatRecordProblem } from "./recordProblem";
import { journalSchema } from "../schemas/journal";

const PROBLEM_BY_FIELD_PATTERN: [RegExp, string][] = [
  [/(^date|Date|At|^deadline)$/, "has a date that doesn’t exist or isn’t written year-month-day"],
  [/Minor$|^allocations$/, "has an amount that doesn’t add up"],
  [/^currency$/, "has a currency that Tuckjar doesn’t know"],
  [/^name$/, "has a name that’s missing or too long"],
  [/note$/i, "has a note that’s missing or too long"],
];

function describeIssue({ code, path }: z.core.$ZodIssue): string {
  const fieldName = path.findLast((key) => typeof key === "string");
  if (fieldName === undefined) return "is scrambled";
  if (fieldName.endsWith("Minor") && code === "invalid_type")
    return "has an amount that isn’t a whole number of cents";
  const match = PROBLEM_BY_FIELD_PATTERN.find(([pattern]) => pattern.test(fieldName));
  return match?.[1] ?? `has a missing or mixed-up “${fieldName}”`;
}

/**
 * Returns a sentence about the first record that `journalSchema` refuses. Records are checked one at
 * a time, because collecting every issue of a large file could exhaust memory.
 */
export function describeSchemaProblem(data: Record<string, unknown>): string {
  for (const name of COLLECTION_NAMES) {
    const records = data[name];
    if (!Array.isArray(records)) return `Its “${name}” section is missing.`;

    for (const [index, record] of records.entries()) {
      const { error } = journalSchema.shape[name].element.safeParse(record);
      if (error) return formatRecordProblem(data, name, index, describeIssue(error.issues[0]));
    }
  }
  return "Its settings are missing or mixed up.";
}
