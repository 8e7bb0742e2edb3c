import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AmountInput } from "@/components/AmountInput";
import { AppText } from "@/components/AppText";
import { AppTextInput } from "@/components/AppTextInput";
import { Field } from "@/components/Field";
import { Notice } from "@/components/Notice";
import { HStack, VStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";

import { Stepper, type StepperRange } from "./Stepper";
import type { NumberField } from "./useNumberField";

interface LabelProps {
  label: string;
  /** Spoken before `label`, to distinguish rows that share it. */
  groupName?: string;
}

interface ValueStepperRowProps extends LabelProps {
  range: StepperRange;
  children: ReactNode;
}

interface FieldRowProps extends LabelProps {
  field: NumberField;
}

function getSpokenLabel({ label, groupName }: LabelProps): string {
  return groupName ? `${groupName}: ${label}` : label;
}

function StepperRow({
  range,
  errorMessage,
  children,
  ...labelProps
}: ValueStepperRowProps & { errorMessage?: string | null }): ReactElement {
  return (
    <VStack>
      <HStack style={styles.row}>
        <VStack fill>
          <Field label={labelProps.label}>{children}</Field>
        </VStack>
        <Stepper label={getSpokenLabel(labelProps)} range={range} />
      </HStack>
      <VStack style={Boolean(errorMessage) && styles.error}>
        <Notice tone="error" message={errorMessage} />
      </VStack>
    </VStack>
  );
}

export function AmountStepperRow({
  field,
  currency,
  ...labelProps
}: FieldRowProps & { currency: string }): ReactElement {
  return (
    <StepperRow {...labelProps} range={field} errorMessage={field.errorMessage}>
      <AmountInput
        aria-label={getSpokenLabel(labelProps)}
        variant="title"
        currency={currency}
        value={field.text}
        onChangeText={field.setText}
      />
    </StepperRow>
  );
}

export function QuantityStepperRow({ field, ...labelProps }: FieldRowProps): ReactElement {
  return (
    <StepperRow {...labelProps} range={field} errorMessage={field.errorMessage}>
      <AppTextInput
        aria-label={getSpokenLabel(labelProps)}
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
export function ValueStepperRow({ children, ...props }: ValueStepperRowProps): ReactElement {
  return (
    <StepperRow {...props}>
      <AppText variant="title" style={styles.value}>
        {children}
      </AppText>
    </StepperRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.md },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  value: { flexShrink: 1, paddingVertical: SPACING.sm },
});
