import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Jar } from "@/domain/schemas/jar";

import { listDeleted } from "../actions";
import { upsertRecord } from "./upsertRecord";

const initialState: Jar[] = [];

export const jarsSlice = createSlice({
  name: "jars",
  initialState,
  reducers: {
    jarSaved: (jars, { payload: jar }: PayloadAction<Jar>) => upsertRecord(jars, jar),
  },
  extraReducers: (builder) => {
    builder.addCase(listDeleted, (jars, { payload: listId }) =>
      jars.filter((jar) => jar.listId !== listId),
    );
  },
});

export const { jarSaved } = jarsSlice.actions;
