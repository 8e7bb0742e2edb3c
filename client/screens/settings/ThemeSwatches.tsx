import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { BORDER_WIDTH, RADIUS, SPACING } from "@/constants/layout";
import { THEMES, type Theme } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { THEME_NAMES, type ThemeName } from "@/domain/schemas/settings";
import { useIsCompact } from "@/hooks/useIsCompact";

import { ThemeGradient } from "../shared/ThemeGradient";

interface ThemeSwatchesProps {
  value: ThemeName;
  onChange: (themeName: ThemeName) => void;
}

const THEME_LABELS: Record<ThemeName, string> = {
  peach: "Peach",
  mint: "Mint",
  cocoa: "Cocoa",
  midnight: "Midnight",
};
const RING_WIDTH = 2;
const RING_INSET = 2 * RING_WIDTH;

/** A miniature of Home: the banner, the balance card and the accent. */
function ThemePreview({ theme }: { theme: Theme }): ReactElement {
  return (
    <View
      style={[styles.preview, { backgroundColor: theme.background, borderColor: theme.border }]}
    >
      <ThemeGradient theme={theme} style={styles.banner} />
      <View style={[styles.card, { backgroundColor: theme.inverseSurface }]} />
      <View style={[styles.accent, { backgroundColor: theme.accent }]} />
    </View>
  );
}

export function ThemeSwatches({ value, onChange }: ThemeSwatchesProps): ReactElement {
  const theme = useTheme();
  const isCompact = useIsCompact();

  return (
    <View role="radiogroup" aria-label="Theme" style={styles.grid}>
      {THEME_NAMES.map((themeName) => {
        const isSelected = themeName === value;
        return (
          <Touchable
            key={themeName}
            role="radio"
            aria-checked={isSelected}
            aria-label={THEME_LABELS[themeName]}
            onPress={() => onChange(themeName)}
            style={[styles.swatch, isCompact && styles.wideSwatch]}
          >
            <View
              style={[styles.ring, { borderColor: isSelected ? theme.accent : theme.background }]}
            >
              <ThemePreview theme={THEMES[themeName]} />
            </View>
            <AppText variant="label" color={isSelected ? "accent" : "textSecondary"} align="center">
              {THEME_LABELS[themeName]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.sm,
    marginHorizontal: -RING_INSET,
  },
  swatch: { flexBasis: "24%", flexGrow: 1, gap: SPACING.xs },
  wideSwatch: { flexBasis: "49%" },
  ring: { padding: RING_WIDTH, borderWidth: RING_WIDTH, borderRadius: RADIUS.card },
  preview: {
    gap: SPACING.xs,
    padding: 10,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card - RING_INSET,
  },
  banner: { height: 17, borderRadius: 6 },
  card: { height: 25, borderRadius: 6 },
  accent: { width: "60%", height: 8, borderRadius: RADIUS.pill },
});
