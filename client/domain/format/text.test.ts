import { formatCount } from "./text";

it.each([
  [1, "1 entry"],
  [999, "999 entries"],
  [10_250, "10,250 entries"],
])("formats the count %i as %s", (count, expected) => {
  expect(formatCount(count, "entry", "entries")).toBe(expected);
});
