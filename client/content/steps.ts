import type { ContentProgress } from "@/domain/schemas/progress";

import type { Activity, Content, Page, Question } from "./schema";

export type Step =
  | { type: "page"; page: Page }
  | { type: "activity"; activity: Activity }
  | { type: "question"; question: Question }
  | { type: "finish" };

export interface ReadingStatus {
  state: "unread" | "started" | "completed";
  /** "3 min", "2 of 6" or "Done". */
  label: string;
}

const WORDS_PER_MINUTE = 200;
const MINUTES_PER_EXERCISE = 0.5;

export function getSteps({ pages, activity, questions }: Content): Step[] {
  return [
    ...pages.map((page): Step => ({ type: "page", page })),
    { type: "activity", activity },
    ...questions.map((question): Step => ({ type: "question", question })),
    { type: "finish" },
  ];
}

/** Counts the steps that the reader numbers, which excludes the finish step. */
export function countNumberedSteps(content: Content): number {
  return getSteps(content).length - 1;
}

/** `pagesSeen` is the open step's number. It is clamped, because an update can remove pages. */
export function getResumeIndex(content: Content, progress: ContentProgress | undefined): number {
  if (!progress) return 0;
  const maxIndex = countNumberedSteps(content) - (progress.completed ? 0 : 1);
  return Math.min(Math.max(progress.pagesSeen - 1, 0), maxIndex);
}

export function countCorrectAnswers(content: Content, answers: ContentProgress["answers"]): number {
  return content.questions.filter(({ id, options }) => options[answers[id]]?.isCorrect).length;
}

function estimateMinutes({ pages, questions }: Content): number {
  const wordCount = pages.flatMap((page) => page.paragraphs.join(" ").split(" ")).length;
  return Math.round(wordCount / WORDS_PER_MINUTE + (questions.length + 1) * MINUTES_PER_EXERCISE);
}

export function getReadingStatus(
  content: Content,
  progress: ContentProgress | undefined,
): ReadingStatus {
  if (progress?.completed) return { state: "completed", label: "Done" };
  const stepIndex = getResumeIndex(content, progress);
  return stepIndex === 0
    ? { state: "unread", label: `${estimateMinutes(content)} min` }
    : { state: "started", label: `${stepIndex + 1} of ${countNumberedSteps(content)}` };
}

/** Returns the first unfinished item after `contentId` in `series`, wrapping around at the end. */
export function findNextContent(
  series: readonly Content[],
  contentId: string,
  progressById: ReadonlyMap<string, ContentProgress>,
): Content | undefined {
  const index = series.findIndex(({ id }) => id === contentId);
  return [...series.slice(index + 1), ...series.slice(0, index)].find(
    ({ id }) => !progressById.get(id)?.completed,
  );
}
