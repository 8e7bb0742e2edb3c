import type { ReactElement, ReactNode } from "react";

import { AmountInput } from "./AmountInput";
import { Field } from "./Field";

interface AmountFieldProps {
  label: string;
  currency: string;
  value: string;
  onChangeText: (text: string) => void;
  errorMessage: string | null;
  /** The currency control, shown after the input. */
  children: ReactNode;
}

export function AmountField({
  label,
  errorMessage,
  children,
  ...inputProps
}: AmountFieldProps): ReactElement {
  return (
    <Field label={label} errorMessage={errorMessage}>
      <AmountInput aria-label={label} {...inputProps} />
      {children}
    </Field>
  );
}
