import fc from "fast-check";

import { PROPERTY_OPTIONS } from "@test/arbitraries";

import { paginateRecords, type Page } from "./pagination";

function buildRecords(recordCount: number) {
  return Array.from({ length: recordCount }, (_, index) => ({ index }));
}

function createPage(records: readonly unknown[]): Page {
  return { records, rowIds: [] };
}

it("keeps every record in order through insertions, replacements and deletions", () => {
  const editArbitrary = fc.tuple(fc.nat(300), fc.nat(60), fc.nat(60));
  fc.assert(
    fc.property(fc.array(editArbitrary, { minLength: 1 }), (edits) => {
      const records = buildRecords(250);
      let pages = paginateRecords(records, [], createPage);
      for (const [startIndex, deleteCount, insertCount] of edits) {
        records.splice(startIndex, deleteCount, ...buildRecords(insertCount));
        pages = paginateRecords(records, pages, createPage);
      }

      expect(pages.flatMap((page) => page.records)).toEqual(records);
    }),
    PROPERTY_OPTIONS,
  );
});

it("reuses the pages after a deletion", () => {
  const records = buildRecords(300);
  const committedPages = paginateRecords(records, [], createPage);

  const pages = paginateRecords(records.slice(1), committedPages, createPage);

  expect(pages.map((page) => committedPages.includes(page))).toEqual([
    false,
    true,
    true,
    true,
    true,
  ]);
});

it("merges records that are appended one at a time", () => {
  const records = buildRecords(120);

  const pages = records.reduce<Page[]>(
    (previousPages, _, index) =>
      paginateRecords(records.slice(0, index + 1), previousPages, createPage),
    [],
  );

  expect(pages.map((page) => page.records.length)).toEqual([32, 32, 32, 24]);
});
