import { useCallback } from "react";

type AmountDraft = { amountText: string };

/** Returns a `Keypad` handler for a draft's `amountText`. It is stable, so the keypad renders once. */
export function useAmountTextUpdater(
  updateDraft: (getChanges: (draft: AmountDraft) => AmountDraft) => void,
): (updateText: (text: string) => string) => void {
  return useCallback(
    (updateText) => updateDraft(({ amountText }) => ({ amountText: updateText(amountText) })),
    [updateDraft],
  );
}
