import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { KeypadAmount } from "@/components/KeypadAmount";
import { Notice } from "@/components/Notice";
import { hasNonZeroDigit } from "@/domain/forms/keypadInput";

import type { EntryForm } from "./useEntryForm";

function AmountMessage({ form }: { form: EntryForm }): ReactElement | null {
  const { draft, errors, effect, isSubmitted } = form;
  const errorMessage =
    (isSubmitted || hasNonZeroDigit(draft.amountText) ? errors.amount : null) ?? errors.jars;

  if (errorMessage) return <Notice tone="error" message={errorMessage} />;
  if (errors.date) return null;
  if (effect.isWarning) return <Notice tone="warning" message={effect.message} />;
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {effect.message}
    </AppText>
  );
}

export function EntryAmount({ form }: { form: EntryForm }): ReactElement {
  return (
    <KeypadAmount text={form.draft.amountText} currency={form.list.currency}>
      <AmountMessage form={form} />
    </KeypadAmount>
  );
}
