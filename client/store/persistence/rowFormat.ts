import * as z from "zod";

export const KEY_PREFIX = "tuckjar:journal:";
export const INDEX_KEY = `${KEY_PREFIX}index`;
const ROW_KEY_PREFIX = `${KEY_PREFIX}row:`;

/** At 3 UTF-8 bytes per code unit a row stays under 1 MB. Android cannot read a row above 2 MB. */
const MAX_ROW_LENGTH = 300_000;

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

/** Returns the page's row values. A split never separates a surrogate pair. */
export function serializePage(page: PageContent): string[] {
  const text = JSON.stringify(page);
  const rowValues: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_ROW_LENGTH;
    if ((text.codePointAt(endIndex - 1) ?? 0) > 0xffff) endIndex += 1;
    rowValues.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return rowValues;
}

export function parsePage(rowValues: readonly string[]): PageContent {
  return pageSchema.parse(JSON.parse(rowValues.join("")));
}
