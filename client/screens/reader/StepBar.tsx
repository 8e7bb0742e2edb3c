import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HStack } from "@/components/Stack";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface StepBarProps {
  /** Equals `stepCount` on the finish step. */
  stepIndex: number;
  stepCount: number;
}

export function StepBar({ stepIndex, stepCount }: StepBarProps): ReactElement {
  const theme = useTheme();
  const label = stepIndex < stepCount ? `Page ${stepIndex + 1} of ${stepCount}` : "Finished";
  useAnnouncement(label);

  return (
    <HStack accessible role="progressbar" aria-label={label} gap="xs" style={styles.bar}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? theme.accent : theme.surfaceVariant },
          ]}
        />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  segment: { flex: 1, height: 8, borderRadius: RADIUS.pill },
});
