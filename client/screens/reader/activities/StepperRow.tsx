import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AmountInput } from "@/components/AmountInput";
import { AppText } from "@/components/AppText";
import { AppTextInput } from "@/components/AppTextInput";
import { Field } from "@/components/Field";
import { HStack, VStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";

import { Stepper, type StepperRange } from "./Stepper";
import type { NumberField } from "./useNumberField";

interface StepperRowProps {
  label: string;
  range: StepperRange;
  errorMessage?: string | null;
  children: ReactNode;
}

interface FieldRowProps {
  label: string;
  field: NumberField;
}

function StepperRow({ label, range, errorMessage, children }: StepperRowProps): ReactElement {
  return (
    <HStack style={styles.row}>
      <VStack fill>
        <Field label={label} errorMessage={errorMessage}>
          {children}
        </Field>
      </VStack>
      <Stepper label={label} range={range} />
    </HStack>
  );
}

export function AmountRow({
  label,
  field,
  currency,
}: FieldRowProps & { currency: string }): ReactElement {
  return (
    <StepperRow label={label} range={field} errorMessage={field.errorMessage}>
      <AmountInput
        aria-label={label}
        variant="title"
        currency={currency}
        value={field.text}
        onChangeText={field.setText}
      />
    </StepperRow>
  );
}

export function QuantityRow({ label, field }: FieldRowProps): ReactElement {
  return (
    <StepperRow label={label} range={field} errorMessage={field.errorMessage}>
      <AppTextInput
        aria-label={label}
        variant="title"
        inputMode="numeric"
        selectTextOnFocus
        value={field.text}
        onChangeText={field.setText}
      />
    </StepperRow>
  );
}

/** A value that changes only through its stepper. */
export function ValueRow({
  label,
  range,
  children,
}: Omit<StepperRowProps, "errorMessage">): ReactElement {
  return (
    <StepperRow label={label} range={range}>
      <AppText variant="title" style={styles.value}>
        {children}
      </AppText>
    </StepperRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.md },
  value: { flexShrink: 1, paddingVertical: SPACING.sm },
});
