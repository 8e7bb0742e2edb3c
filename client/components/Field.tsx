import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "./AppText";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { Notice } from "./Notice";
import { HStack } from "./Stack";

interface FieldProps {
  label: string;
  errorMessage?: string | null;
  children: ReactNode;
}

/** A labeled row of a form's `RowGroup`, with its error message beneath the input. */
export function Field({ label, errorMessage, children }: FieldProps): ReactElement {
  return (
    <View style={[styles.field, Boolean(errorMessage) && styles.fieldWithError]}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <HStack gap="sm" style={styles.inputRow}>
        {children}
      </HStack>
      <Notice tone="error" message={errorMessage} />
    </View>
  );
}

type TextFieldProps = Omit<FieldProps, "children"> & Omit<AppTextInputProps, "aria-label">;

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} errorMessage={errorMessage}>
      <AppTextInput aria-label={label} {...inputProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  fieldWithError: { paddingBottom: SPACING.md },
  inputRow: { marginTop: -SPACING.xs },
});
