import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { MoneyList } from "@/domain/schemas/list";

import { listDeleted } from "../actions";
import { upsertRecord } from "./upsertRecord";

const initialState: MoneyList[] = [];

export const listsSlice = createSlice({
  name: "lists",
  initialState,
  reducers: {
    listSaved: (lists, { payload: list }: PayloadAction<MoneyList>) => upsertRecord(lists, list),
  },
  extraReducers: (builder) => {
    builder.addCase(listDeleted, (lists, { payload: listId }) =>
      lists.filter(({ id }) => id !== listId),
    );
  },
});

export const { listSaved } = listsSlice.actions;
