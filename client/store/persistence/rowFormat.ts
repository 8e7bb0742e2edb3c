import * as z from "zod";

export const KEY_PREFIX = "tuckjar:journal:";
export const INDEX_KEY = `${KEY_PREFIX}index`;
const ROW_KEY_PREFIX = `${KEY_PREFIX}row:`;

/** Rows are ASCII, so this is also their size. Android cannot read a row above 2 MB. */
const MAX_ROW_LENGTH = 900_000;

/** iOS moves a value of up to 1,024 characters from its file to the manifest, non-atomically. */
const MIN_INDEX_LENGTH = 1_025;

const indexSchema = z.object({
  version: z.int().min(1),
  pages: z.array(z.array(z.int().min(0)).min(1)),
});
const pageSchema = z.object({
  shardName: z.string(),
  // `parseState` validates the elements. `z.array` would visit and copy each one.
  records: z.custom<readonly unknown[]>(Array.isArray),
});

/** `pages` holds the row ids of each page. */
export type StorageIndex = z.infer<typeof indexSchema>;

/** Consecutive records of one shard. */
export type PageContent = z.infer<typeof pageSchema>;

export function getRowKey(rowId: number): string {
  return ROW_KEY_PREFIX + rowId;
}

/** Returns an id above every row id in `keys`. */
export function getUnusedRowId(keys: readonly string[]): number {
  return keys
    .filter((key) => key.startsWith(ROW_KEY_PREFIX))
    .reduce((rowId, key) => Math.max(rowId, Number(key.slice(ROW_KEY_PREFIX.length)) + 1), 0);
}

export function serializeIndex(index: StorageIndex): string {
  return JSON.stringify(index).padEnd(MIN_INDEX_LENGTH);
}

export function parseIndex(text: string): StorageIndex {
  return indexSchema.parse(JSON.parse(text));
}

/** One non-ASCII character would make a whole row a two-byte string, which is slower to load. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[^ -~]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** Returns the page's row values. */
export function serializePage(page: PageContent): string[] {
  const text = escapeNonAscii(JSON.stringify(page));
  return Array.from({ length: Math.ceil(text.length / MAX_ROW_LENGTH) }, (_, rowIndex) =>
    text.slice(rowIndex * MAX_ROW_LENGTH, (rowIndex + 1) * MAX_ROW_LENGTH),
  );
}

export function parsePage(rowValues: readonly string[]): PageContent {
  return pageSchema.parse(JSON.parse(rowValues.join("")));
}
