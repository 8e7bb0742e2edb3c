import type { ComponentType } from "react";

// `getComponent` loaders. They defer evaluating the guides and the illustration catalog until one of
// these screens opens.

export function loadSavingIdeasScreen(): ComponentType {
  return require("@/screens/savingIdeas/SavingIdeasScreen").SavingIdeasScreen;
}

export function loadLessonsScreen(): ComponentType {
  return require("@/screens/lessons/LessonsScreen").LessonsScreen;
}

export function loadReaderScreen(): ComponentType {
  return require("@/screens/reader/ReaderScreen").ReaderScreen;
}
