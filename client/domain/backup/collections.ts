import { journalSchema, type Journal } from "../schemas/journal";
import { DEFAULT_PREFERENCES } from "../schemas/settings";

export const COLLECTION_NAMES = journalSchema.omit({ preferences: true }).keyof().options;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

export const EMPTY_JOURNAL: Journal = {
  lists: [],
  entries: [],
  jars: [],
  goals: [],
  contributions: [],
  bills: [],
  progress: [],
  preferences: DEFAULT_PREFERENCES,
};

export function hasRecords(journal: Journal): boolean {
  return COLLECTION_NAMES.some((name) => journal[name].length > 0);
}
