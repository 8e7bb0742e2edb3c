import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Bill } from "@/domain/schemas/bill";

import { listDeleted } from "../actions";
import { upsertRecord } from "./upsertRecord";

const initialState: Bill[] = [];

export const billsSlice = createSlice({
  name: "bills",
  initialState,
  reducers: {
    billSaved: (bills, { payload: bill }: PayloadAction<Bill>) => upsertRecord(bills, bill),
    billDeleted: (bills, { payload: billId }: PayloadAction<string>) =>
      bills.filter(({ id }) => id !== billId),
  },
  extraReducers: (builder) => {
    builder.addCase(listDeleted, (bills, { payload: listId }) =>
      bills.filter((bill) => bill.listId !== listId),
    );
  },
});

export const { billSaved, billDeleted } = billsSlice.actions;
