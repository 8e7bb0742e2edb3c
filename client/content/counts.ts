// Literals, so that Home can show the counts without loading the catalog's text.
export const GUIDE_COUNT = 30;
export const LESSON_COUNT = 6;
