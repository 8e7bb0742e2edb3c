import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { BORDER_WIDTH, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** The dashed tile at the end of a collection that adds another item. */
export function AddTile({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const theme = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { borderColor: theme.textSecondary }]}
    >
      <Icon name="plus" size={16} color="textSecondary" />
      <AppText variant="titleItalic" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderStyle: "dashed",
  },
  label: { flexShrink: 1 },
});
