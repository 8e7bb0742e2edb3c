import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { GoalContribution } from "@/domain/schemas/goal";

import { goalDeleted } from "../actions";
import { upsertRecord } from "./upsertRecord";

const initialState: GoalContribution[] = [];

export const contributionsSlice = createSlice({
  name: "contributions",
  initialState,
  reducers: {
    contributionSaved: (
      contributions,
      { payload: contribution }: PayloadAction<GoalContribution>,
    ) => upsertRecord(contributions, contribution),
    contributionDeleted: (contributions, { payload: contributionId }: PayloadAction<string>) =>
      contributions.filter(({ id }) => id !== contributionId),
  },
  extraReducers: (builder) => {
    builder.addCase(goalDeleted, (contributions, { payload: goalId }) =>
      contributions.filter((contribution) => contribution.goalId !== goalId),
    );
  },
});

export const { contributionSaved, contributionDeleted } = contributionsSlice.actions;
