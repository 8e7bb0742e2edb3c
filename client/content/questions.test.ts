import { GUIDES, LESSONS } from "./catalog";
import type { Question } from "./schema";

const CONTENTS = [...GUIDES, ...LESSONS];
const QUESTIONS = CONTENTS.flatMap((content) => content.questions);

function getCorrectIndex({ options }: Question): number {
  return options.findIndex((option) => option.isCorrect);
}

function isCorrectOptionLongest(question: Question): boolean {
  const correctLength = question.options[getCorrectIndex(question)].text.length;
  return question.options.every((option) => option.isCorrect || option.text.length < correctLength);
}

function getQuestionRatio(predicate: (question: Question) => boolean): number {
  return QUESTIONS.filter(predicate).length / QUESTIONS.length;
}

it.each(CONTENTS)("has unique question ids in $id", ({ questions }) => {
  const ids = questions.map((question) => question.id);

  expect(ids).toEqual([...new Set(ids)]);
});

it("has no question with two identical options", () => {
  const invalidQuestions = QUESTIONS.filter(
    ({ options }) => new Set(options.map((option) => option.text)).size < options.length,
  );

  expect(invalidQuestions).toEqual([]);
});

it.each(CONTENTS)("varies the index of the correct option within $id", ({ questions }) => {
  expect(new Set(questions.map(getCorrectIndex)).size).toBeGreaterThan(1);
});

it.each([0, 1, 2])("has 25 to 40 percent of the correct options at index %i", (index) => {
  const ratio = getQuestionRatio((question) => getCorrectIndex(question) === index);

  expect(ratio).toBeGreaterThanOrEqual(0.25);
  expect(ratio).toBeLessThanOrEqual(0.4);
});

it("makes the correct option the longest in less than a third of the questions", () => {
  expect(getQuestionRatio(isCorrectOptionLongest)).toBeLessThan(1 / 3);
});
