import { useState, type Dispatch, type SetStateAction } from "react";

import { useLocale } from "@/context/DeviceSettingsContext";
import { sumOccurrences, type BillOccurrence } from "@/domain/bills";
import { validateAmount } from "@/domain/forms/amountValidation";
import { checkPurchase, type ListSummary } from "@/domain/ledger";
import { getNextResetDate, getSettingsRange } from "@/domain/periods";
import type { MoneyList } from "@/domain/schemas/list";
import { useListSummary } from "@/hooks/useListSummary";

import { useDueBills } from "./useDueBills";

export interface PurchaseCheck {
  amountText: string;
  setAmountText: Dispatch<SetStateAction<string>>;
  /** 0 while `amountText` is blank or invalid. */
  amountMinor: number;
  errorMessage: string | null;
  summary: ListSummary;
  /** `summary` with the remaining and daily amounts that the purchase would leave. */
  summaryAfter: ListSummary;
  dueBills: BillOccurrence[];
  billTotalMinor: number;
  remainingAfterBillsMinor: number;
  /** True if overspending would be carried into an allowance. */
  reducesNextAllowance: boolean;
}

export function usePurchaseCheck(list: MoneyList): PurchaseCheck {
  const locale = useLocale();
  const summary = useListSummary(list);
  const dueBills = useDueBills(summary);
  const [amountText, setAmountText] = useState("");

  const { amountMinor, errorMessage } = validateAmount(amountText || "0", list.currency, locale, {
    allowZero: true,
  });
  const summaryAfter = { ...summary, ...checkPurchase(summary, amountMinor) };
  const billTotalMinor = sumOccurrences(dueBills);
  const nextSettings = getSettingsRange(list, getNextResetDate(summary)).settings;

  return {
    amountText,
    setAmountText,
    amountMinor,
    errorMessage,
    summary,
    summaryAfter,
    dueBills,
    billTotalMinor,
    remainingAfterBillsMinor: checkPurchase(summaryAfter, billTotalMinor).remainingMinor,
    reducesNextAllowance: nextSettings.carryOver && nextSettings.allowanceMinor > 0,
  };
}
