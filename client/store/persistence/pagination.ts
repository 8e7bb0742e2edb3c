/** Bounds the bytes that one changed record causes to be written. */
const MAX_PAGE_LENGTH = 64;

/** A shorter page is merged with the new records after it, so that appends do not fragment a shard. */
const MIN_PAGE_LENGTH = MAX_PAGE_LENGTH / 2;

export interface Page {
  records: readonly unknown[];
  rowIds: number[];
}

function splitEvenly(records: readonly unknown[]): unknown[][] {
  const pageCount = Math.ceil(records.length / MAX_PAGE_LENGTH);
  const getOffset = (pageIndex: number): number =>
    Math.floor((pageIndex * records.length) / pageCount);
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    records.slice(getOffset(pageIndex), getOffset(pageIndex + 1)),
  );
}

/**
 * Divides `records` into pages. A page of `committedPages` is reused at whatever offset its records
 * now have, so an insertion or a deletion does not rewrite the pages after it.
 */
export function paginateRecords(
  records: readonly unknown[],
  committedPages: readonly Page[],
  createPage: (pageRecords: readonly unknown[]) => Page,
): Page[] {
  const pageByFirstRecord = new Map(committedPages.map((page) => [page.records[0], page]));

  function isReusable(page: Page, startIndex: number): boolean {
    const endIndex = startIndex + page.records.length;
    const precedesChange = endIndex < records.length && !pageByFirstRecord.has(records[endIndex]);
    if (precedesChange && page.records.length < MIN_PAGE_LENGTH) return false;
    return page.records.every((record, offset) => record === records[startIndex + offset]);
  }

  const pages: Page[] = [];
  let pagedCount = 0;
  let index = 0;
  while (index < records.length) {
    const page = pageByFirstRecord.get(records[index]);
    if (page && isReusable(page, index)) {
      pages.push(...splitEvenly(records.slice(pagedCount, index)).map(createPage), page);
      index += page.records.length;
      pagedCount = index;
    } else {
      index += 1;
    }
  }
  return [...pages, ...splitEvenly(records.slice(pagedCount)).map(createPage)];
}
