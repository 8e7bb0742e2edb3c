import { parsePage, serializeIndex, serializePage } from "./rowFormat";

it.each(["", "x"])(
  "keeps surrogate pairs intact across the rows of a page (prefix %j)",
  (prefix) => {
    const page = { shardName: "lists", records: [prefix + "🧋".repeat(400_000)] };

    const storedValues = serializePage(page).map((value) => Buffer.from(value).toString());

    expect(parsePage(storedValues)).toEqual(page);
  },
);

it("keeps every row under 1 MB", () => {
  const rowValues = serializePage({ shardName: "lists", records: ["語".repeat(1_000_000)] });

  expect(Math.max(...rowValues.map((value) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
});

it("pads the index past the iOS manifest threshold", () => {
  expect(serializeIndex({ version: 1, pages: [] }).length).toBeGreaterThan(1024);
});
