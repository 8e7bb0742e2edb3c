import { GUIDES } from "./catalog";
import { searchGuides } from "./guideSearch";
import type { Topic } from "./topics";

function findGuideIds(query: string, topic: Topic | null = null) {
  return searchGuides(GUIDES, query, topic).map(({ id }) => id);
}

it("returns every guide for a blank query", () => {
  expect(findGuideIds("  ")).toHaveLength(30);
});

it.each(["mushroom", " MÜSHROOM ", "lamp, mushroom?"])("finds %j in a page's text", (query) => {
  expect(findGuideIds(query)).toEqual(["sleep-on-it-first"]);
});

it.each(["can't do", "can’t do", "cant do"])("ignores the apostrophe in %j", (query) => {
  expect(findGuideIds(query)[0]).toBe("cant-do-saturday");
});

it("ranks a title match first", () => {
  expect(findGuideIds("pizza")).toEqual(["track-your-pizza", "your-friend-owes-you"]);
});

it("combines the query with the topic", () => {
  expect(findGuideIds("pizza", "food")).toEqual(["track-your-pizza"]);
});

it("matches only the start of a word", () => {
  expect(findGuideIds("ushroom")).toEqual([]);
});
