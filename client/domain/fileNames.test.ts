import { buildFileName } from "./fileNames";

it.each([
  ["Pocket money", "Tuckjar-Pocket-money-USD.csv"],
  ["../a/b: 100% #1?", "Tuckjar-a-b-100-1-USD.csv"],
  ["東京 café", "Tuckjar-東京-café-USD.csv"],
  ["❤️", "Tuckjar-USD.csv"],
])("builds a safe file name from %j", (listName, expected) => {
  expect(buildFileName([listName, "USD"], "csv")).toBe(expected);
});
