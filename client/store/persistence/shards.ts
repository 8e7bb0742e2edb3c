import * as z from "zod";

import { journalSchema } from "@/domain/schemas/journal";
import { settingsSchema } from "@/domain/schemas/settings";

import { buildState, type RootState } from "../rootReducer";
import type { VersionedData } from "./migrations";

/** Records by shard name. A name is `entries/<listId>/<month>` or the name of another slice. */
export type Shards = Map<string, readonly unknown[]>;

/** The shape of a backup's journal, so that one migration serves both. */
const storedDataSchema = journalSchema.extend({ preferences: settingsSchema }).strict();
const otherDataSchema = storedDataSchema.omit({ entries: true });
const shardRecordsSchema = journalSchema.extend({ settings: z.tuple([settingsSchema]) }).partial();

function getSliceName(shardName: string): string {
  return shardName.split("/", 1)[0];
}

export function splitIntoShards(state: RootState): Shards {
  const { lists, jars, goals, contributions, bills, progress, settings, entries } = state;
  const shards: Shards = new Map(
    Object.entries({ lists, jars, goals, contributions, bills, progress, settings: [settings] }),
  );
  for (const [listId, entriesByMonth] of Object.entries(entries)) {
    for (const [month, monthEntries] of Object.entries(entriesByMonth)) {
      shards.set(`entries/${listId}/${month}`, monthEntries);
    }
  }
  return shards;
}

/** Concatenates the shards of each slice. A slice without stored records becomes an empty array. */
export function mergeShards(shards: Shards): VersionedData {
  const data: Record<string, unknown[]> = Object.fromEntries(
    Object.keys(storedDataSchema.shape).map((sliceName) => [sliceName, []]),
  );
  for (const [shardName, records] of shards) {
    const sliceRecords = (data[getSliceName(shardName)] ??= []);
    for (const record of records) sliceRecords.push(record);
  }
  const { settings, ...collections } = data;
  return { ...collections, preferences: settings?.[0] };
}

/** No screen or backup would include an entry whose `listId` is corrupt. */
function assertEntryListsExist({ lists, entries }: RootState): void {
  const listIds = new Set(lists.map(({ id }) => id));
  const unknownListId = Object.keys(entries).find((listId) => !listIds.has(listId));
  if (unknownListId) throw new Error(`An entry has listId ${unknownListId}, which does not exist`);
}

/**
 * Returns the records themselves, because `ShardStorage` detects unchanged ones by reference. Entries
 * are validated separately, because a compiled schema copies its input when it is nested.
 */
export function parseState(data: VersionedData): RootState {
  const { entries, ...otherData } = data;
  if (
    !z.validate(storedDataSchema.shape.entries, entries) ||
    !z.validate(otherDataSchema, otherData)
  ) {
    throw storedDataSchema.safeParse(data).error;
  }
  const state = buildState({ ...otherData, entries }, otherData.preferences);
  assertEntryListsExist(state);
  return state;
}

/** Throws unless a later load would accept `records`. */
export function assertValidRecords(shardName: string, records: readonly unknown[]): void {
  shardRecordsSchema.parse({ [getSliceName(shardName)]: records });
}
