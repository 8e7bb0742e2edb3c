import * as z from "zod";

import type { CollectionName } from "./collections";
import { formatDate } from "../format/dateFormat";
import { capitalizeText } from "../format/text";
import { dateSchema, nameSchema } from "../schemas/fields";

const RECORD_LABELS: Record<CollectionName, string> = {
  lists: "list",
  entries: "entry",
  jars: "jar",
  goals: "goal",
  contributions: "goal entry",
  bills: "bill",
  progress: "lesson or guide",
};

// The records are unvalidated, so a field that is not a short string counts as absent.
const labelSchema = nameSchema.optional().catch(undefined);
const identitySchema = z
  .object({ id: labelSchema, name: labelSchema, date: labelSchema, listId: labelSchema })
  .catch({});

function getRecords(data: Record<string, unknown>, name: CollectionName): unknown[] {
  const records = data[name];
  return Array.isArray(records) ? records : [];
}

/** Quotes an invalid date as written, so that it can be found in the file. */
function formatRecordDate(date: string): string {
  return dateSchema.safeParse(date).success
    ? `${formatDate(date, "d MMM")} ${date.slice(0, 4)}`
    : `“${date}”`;
}

/**
 * Returns "The entry from 5 Jan 2027 in “Lunch” is in there twice." A record without a name, date or
 * list is identified by `index`, which starts at 0.
 */
export function formatRecordProblem(
  data: Record<string, unknown>,
  collectionName: CollectionName,
  index: number,
  problem: string,
): string {
  const { name, date, listId } = identitySchema.parse(getRecords(data, collectionName)[index]);
  const list =
    listId && getRecords(data, "lists").find((item) => identitySchema.parse(item).id === listId);
  const listName = identitySchema.parse(list).name;
  const details = [
    name && `“${name}”`,
    date && `from ${formatRecordDate(date)}`,
    listName && `in “${listName}”`,
  ].filter(Boolean);

  const label = RECORD_LABELS[collectionName];
  return details.length > 0
    ? `The ${label} ${details.join(" ")} ${problem}.`
    : `${capitalizeText(label)} ${index + 1} ${problem}.`;
}
