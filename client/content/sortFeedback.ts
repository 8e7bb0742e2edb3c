import type { Activity } from "./schema";

type SortActivity = Extract<Activity, { kind: "sortItems" }>;

export type SortCategory = keyof SortActivity["categories"];

export interface SortFeedback {
  text: string;
  isAccepted: boolean;
  verdict: string;
  explanation: string;
}

export function getSortFeedback(
  { items, categories }: SortActivity,
  itemIndex: number,
  chosenCategory: SortCategory,
): SortFeedback {
  const { text, expectedCategory, explanation } = items[itemIndex];
  if (expectedCategory === "either") {
    return { text, explanation, isAccepted: true, verdict: "Could be either." };
  }
  const isAccepted = chosenCategory === expectedCategory;
  const categoryName = categories[expectedCategory];
  const verdict = isAccepted ? `Yes: “${categoryName}.”` : `More like “${categoryName}.”`;
  return { text, explanation, isAccepted, verdict };
}
