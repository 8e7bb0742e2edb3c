import { GUIDES, LESSONS } from "./catalog";
import quotes from "./quotes.json";
import { guideSchema, lessonSchema, quoteSchema, type Content, type Page } from "./schema";

const [sampleGuide] = GUIDES;

function getGuideErrors(overrides: Partial<Content>): string[] {
  const { error } = guideSchema.safeParse({ ...sampleGuide, ...overrides });
  return error?.issues.map((issue) => issue.message) ?? [];
}

function getPageErrors(overrides: Partial<Page>): string[] {
  const [firstPage, ...otherPages] = sampleGuide.pages;
  return getGuideErrors({ pages: [{ ...firstPage, ...overrides }, ...otherPages] });
}

it.each(GUIDES)("accepts the guide $id", (guide) => {
  expect(guideSchema.safeParse(guide).error?.issues).toBeUndefined();
});

it.each(LESSONS)("accepts the lesson $id", (lesson) => {
  expect(lessonSchema.safeParse(lesson).error?.issues).toBeUndefined();
});

it("accepts every quote", () => {
  expect(quoteSchema.array().safeParse(quotes).error?.issues).toBeUndefined();
});

it.each(["It costs $3.", "It costs three dollars."])("rejects the currency in %p", (paragraph) => {
  expect(getPageErrors({ paragraphs: [paragraph] })).toEqual([
    "Expected a money token instead of a currency sign or name",
  ]);
});

it.each(["{2.5}", "{2,50}", "{-3}", "{3"])("rejects the malformed money token %p", (token) => {
  expect(getPageErrors({ paragraphs: [token] })).toEqual([
    "Expected money tokens of the form {3} or {2.50}",
  ]);
});

it.each(["No span.", "*One* and *two*."])("rejects the heading %p", (heading) => {
  expect(getPageErrors({ heading })).toEqual(["Expected exactly one *accent span*"]);
});

it("rejects a question with several correct options", () => {
  const [question, ...otherQuestions] = sampleGuide.questions;
  const options = question.options.map((option) => ({ ...option, isCorrect: true }));

  const errors = getGuideErrors({ questions: [{ ...question, options }, ...otherQuestions] });

  expect(errors).toEqual(["Expected exactly one option with isCorrect"]);
});
