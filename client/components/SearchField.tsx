import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { useIsCompact } from "@/hooks/useIsCompact";

import { AppTextInput } from "./AppTextInput";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const isCompact = useIsCompact();

  return (
    <Card isPadded={false} style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={isCompact ? "Search" : placeholder}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {value !== "" && (
        <IconButton icon="x" accessibilityLabel="Clear search" onPress={() => onChangeText("")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 48,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
