import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ContentProgress } from "@/domain/schemas/progress";

const initialState: ContentProgress[] = [];

export const progressSlice = createSlice({
  name: "progress",
  initialState,
  reducers: {
    progressSaved: (records, { payload: progress }: PayloadAction<ContentProgress>) => [
      ...records.filter(({ contentId }) => contentId !== progress.contentId),
      progress,
    ],
  },
});

export const { progressSaved } = progressSlice.actions;
