import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<T> {
  accessibilityLabel: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

// Text size limits that keep three labels, and four, on one line.
const MAX_SCALE = 1.7;
const DENSE_MAX_SCALE = 1.35;

export function SegmentedControl<T extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const theme = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: theme.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[styles.indicator, isSelected && { backgroundColor: theme.inverseSurface }]}
            >
              <AppText
                variant="captionStrong"
                color={isSelected ? "onInverse" : "textSecondary"}
                align="center"
                maxScale={options.length > 3 ? DENSE_MAX_SCALE : MAX_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.sheet },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  indicator: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
