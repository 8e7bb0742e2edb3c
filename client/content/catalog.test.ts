import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { GUIDES, LESSONS, SOURCE_TITLES } from "./catalog";
import { GUIDE_COUNT, LESSON_COUNT } from "./counts";
import type { Content } from "./schema";
import { TOPICS, type Topic } from "./topics";

const GRID_COLUMN_COUNT = 2;

function readContentByFileName(directoryName: string): Record<string, unknown> {
  const directory = path.join(__dirname, directoryName);
  return Object.fromEntries(
    readdirSync(directory).map((fileName) => [
      fileName,
      JSON.parse(readFileSync(path.join(directory, fileName), "utf8")),
    ]),
  );
}

function indexByFileName(contents: readonly Content[]): Record<string, Content> {
  return Object.fromEntries(contents.map((content) => [`${content.id}.json`, content]));
}

function getTopicGuides(topic: Topic): Content[] {
  return GUIDES.filter((guide) => guide.topic === topic);
}

function countWords({ pages }: Content): number {
  const texts = pages.flatMap((page) => [page.heading, ...page.paragraphs, page.remark ?? ""]);
  return texts.join(" ").trim().split(/\s+/).length;
}

/** Returns the ids of the cards that have the gradient of the card before or above them. */
function findRepeatedGradients(cards: readonly Content[]): string[] {
  return cards
    .filter((card, index) =>
      [cards[index - 1], cards[index - GRID_COLUMN_COUNT]].some(
        (adjacentCard) => adjacentCard?.cover.gradient === card.cover.gradient,
      ),
    )
    .map((card) => card.id);
}

describe("guides", () => {
  it("lists every file, with the file name as its id", () => {
    expect(indexByFileName(GUIDES)).toEqual(readContentByFileName("guides"));
  });

  it("has GUIDE_COUNT items", () => {
    expect(GUIDES).toHaveLength(GUIDE_COUNT);
  });

  it.each(TOPICS)("has five guides in the topic %s", (topic) => {
    expect(getTopicGuides(topic)).toHaveLength(5);
  });

  it.each(GUIDES)("has 250 to 400 words in $id", (guide) => {
    expect(countWords(guide)).toBeGreaterThanOrEqual(250);
    expect(countWords(guide)).toBeLessThanOrEqual(400);
  });
});

describe("lessons", () => {
  it("lists every file, with the file name as its id", () => {
    expect(indexByFileName(LESSONS)).toEqual(readContentByFileName("lessons"));
  });

  it("has LESSON_COUNT items", () => {
    expect(LESSONS).toHaveLength(LESSON_COUNT);
  });

  it.each(LESSONS)("has 500 to 700 words in $id", (lesson) => {
    expect(countWords(lesson)).toBeGreaterThanOrEqual(500);
    expect(countWords(lesson)).toBeLessThanOrEqual(700);
  });
});

describe("covers", () => {
  it("uses each illustration once", () => {
    const illustrations = [...GUIDES, ...LESSONS].map((content) => content.cover.illustration);

    expect(illustrations).toEqual([...new Set(illustrations)]);
  });

  it("gives adjacent guides different gradients", () => {
    expect(findRepeatedGradients(GUIDES)).toEqual([]);
  });

  it.each(TOPICS)("gives adjacent guides different gradients in the topic %s", (topic) => {
    expect(findRepeatedGradients(getTopicGuides(topic))).toEqual([]);
  });

  it("gives adjacent lessons different gradients", () => {
    expect(findRepeatedGradients(LESSONS)).toEqual([]);
  });
});

describe("source links", () => {
  const sourceLinks = LESSONS.flatMap((lesson) => lesson.sourceLinks);

  it("has a title for exactly the links in use", () => {
    expect(new Set(Object.keys(SOURCE_TITLES))).toEqual(new Set(sourceLinks));
  });

  it.each(sourceLinks)("uses HTTPS and the agency's domain in %s", (sourceLink) => {
    expect(sourceLink).toMatch(/^https:\/\/(www|files)\.consumerfinance\.gov\//);
  });
});
