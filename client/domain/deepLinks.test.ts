import { LIST_ID } from "@test/builders";

import { buildAddToListUrl, buildListUrl, parseDeepLink } from "./deepLinks";

it.each([
  [buildListUrl(LIST_ID), { kind: "list", listId: LIST_ID }],
  [buildAddToListUrl(LIST_ID), { kind: "addToList", listId: LIST_ID }],
  ["tuckjar://add", { kind: "addToFirstList" }],
  ["tuckjar://quotes", { kind: "quotes" }],
  ["tuckjar://widgets", { kind: "widgetHelp" }],
])("parses %s", (url, expected) => {
  expect(parseDeepLink(url)).toEqual(expected);
});

it.each(["Tuckjar://Add", "tuckjar:///add/", " tuckjar://add\n", "tuckjar://add?amount=5#save"])(
  "normalizes %j",
  (url) => expect(parseDeepLink(url)).toEqual({ kind: "addToFirstList" }),
);

it.each([
  "tuckjar://list",
  "tuckjar://list/42",
  "tuckjar://list/%E0%A4%A",
  "tuckjar://list/__proto__",
  `tuckjar://list/${LIST_ID}/delete`,
  "tuckjar://settings",
])("reports %s as malformed", (url) => {
  expect(parseDeepLink(url)).toEqual({ kind: "malformed" });
});

it.each([
  "tuckjar://",
  "tuckjar://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081",
  "exp+tuckjar://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081",
  "exp://localhost:8081",
])("ignores the launch URL %s", (url) => {
  expect(parseDeepLink(url)).toBeNull();
});
