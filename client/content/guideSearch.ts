import { normalizeSearchText } from "@/domain/searchText";

import type { Content } from "./schema";
import { TOPIC_LABELS, type Topic } from "./topics";

/** Filled by the first search, so that opening the grid normalizes no text. */
const searchTextCache = new WeakMap<Content, string[]>();

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replaceAll("'", "")
    .split(/[\s\p{P}]+/u)
    .filter(Boolean);
}

/** Returns the title, the description and the whole text. A space precedes every word. */
function getSearchTexts(guide: Content): string[] {
  const cachedTexts = searchTextCache.get(guide);
  if (cachedTexts) return cachedTexts;

  const description = [guide.title, guide.summary, TOPIC_LABELS[guide.topic]];
  const body = guide.pages.flatMap(({ heading, paragraphs, example, remark }) => [
    heading,
    ...paragraphs,
    ...(example?.rows.map((row) => row.label) ?? []),
    remark ?? "",
  ]);
  const texts = [[guide.title], description, [...description, ...body]].map(
    (parts) => ` ${splitWords(parts.join(" ")).join(" ")}`,
  );
  searchTextCache.set(guide, texts);
  return texts;
}

/** Returns the guides in `topic` where every word of `query` starts a word, title matches first. */
export function searchGuides(
  guides: readonly Content[],
  query: string,
  topic: Topic | null,
): Content[] {
  const topicGuides = guides.filter((guide) => topic === null || guide.topic === topic);
  const words = splitWords(query);
  if (words.length === 0) return topicGuides;

  return topicGuides
    .map((guide, index) => ({
      guide,
      index,
      rank: getSearchTexts(guide).findIndex((text) =>
        words.every((word) => text.includes(` ${word}`)),
      ),
    }))
    .filter(({ rank }) => rank !== -1)
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .map(({ guide }) => guide);
}
