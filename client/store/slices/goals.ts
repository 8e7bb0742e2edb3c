import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Goal } from "@/domain/schemas/goal";

import { goalDeleted } from "../actions";
import { upsertRecord } from "./upsertRecord";

const initialState: Goal[] = [];

export const goalsSlice = createSlice({
  name: "goals",
  initialState,
  reducers: {
    goalSaved: (goals, { payload: goal }: PayloadAction<Goal>) => upsertRecord(goals, goal),
  },
  extraReducers: (builder) => {
    builder.addCase(goalDeleted, (goals, { payload: goalId }) =>
      goals.filter(({ id }) => id !== goalId),
    );
  },
});

export const { goalSaved } = goalsSlice.actions;
