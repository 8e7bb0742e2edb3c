import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppTextInput } from "./AppTextInput";
import { Card } from "./Card";
import { Icon } from "./Icon";

interface NoteInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  multiline?: boolean;
  /** An icon button at the right edge. */
  trailing?: ReactNode;
}

export function NoteInput({ multiline, trailing, ...inputProps }: NoteInputProps): ReactElement {
  return (
    <Card isPadded={false} style={styles.field}>
      {!multiline && <Icon name="edit-3" size={17} color="textSecondary" />}
      <AppTextInput
        aria-label="Note"
        multiline={multiline}
        submitBehavior="blurAndSubmit"
        style={multiline && styles.multiline}
        {...inputProps}
      />
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  multiline: {
    minHeight: 140,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
    paddingRight: SPACING.md,
    textAlignVertical: "top",
  },
});
