import { buildProgress } from "@test/builders";

import { getContent, LESSONS } from "./catalog";
import {
  countCorrectAnswers,
  findNextContent,
  getReadingStatus,
  getResumeIndex,
  getSteps,
} from "./steps";

const guide = getContent("sleep-on-it-first");

function buildCompletedProgress(contentIds: string[]) {
  return new Map(
    contentIds.map((contentId) => [contentId, buildProgress({ contentId, completed: true })]),
  );
}

it("orders the pages, the activity, the questions and the finish", () => {
  expect(
    getSteps(guide)
      .map((step) => step.type)
      .join(" "),
  ).toBe("page page page activity question question finish");
});

it.each([
  [{ pagesSeen: 0 }, 0],
  [{ pagesSeen: 3 }, 2],
  [{ pagesSeen: 100 }, 5],
  [{ pagesSeen: 100, completed: true }, 6],
])("resumes %j at index %d", (overrides, expectedIndex) => {
  expect(getResumeIndex(guide, buildProgress(overrides))).toBe(expectedIndex);
});

it.each([
  ["3 min", undefined],
  ["2 of 6", buildProgress({ pagesSeen: 2 })],
  ["Done", buildProgress({ completed: true })],
])("labels a card %j", (expectedLabel, progress) => {
  expect(getReadingStatus(guide, progress).label).toBe(expectedLabel);
});

it("ignores answers to removed questions and options in the score", () => {
  expect(countCorrectAnswers(guide, { "weeks-of-fun": 1, "still-want-it": 9, removed: 0 })).toBe(1);
});

it("wraps around to the first unfinished lesson", () => {
  const progressById = buildCompletedProgress(["needs-and-wants"]);

  expect(findNextContent(LESSONS, "surprises-and-scams", progressById)?.id).toBe("a-spending-plan");
});

it("finds no next lesson when all are completed", () => {
  const progressById = buildCompletedProgress(LESSONS.map(({ id }) => id));

  expect(findNextContent(LESSONS, "needs-and-wants", progressById)).toBeUndefined();
});
