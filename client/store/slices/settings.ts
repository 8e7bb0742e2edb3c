import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS, type Settings } from "@/domain/schemas/settings";

import { listDeleted } from "../actions";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, { payload: changes }: PayloadAction<Partial<Settings>>) => {
      Object.assign(settings, changes);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(listDeleted, (settings, { payload: listId }) => {
      if (settings.pinnedListId === listId) settings.pinnedListId = null;
    });
  },
});

export const { settingsChanged } = settingsSlice.actions;
