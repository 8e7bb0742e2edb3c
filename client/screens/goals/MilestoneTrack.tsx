import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/ProgressBar";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { MILESTONE_PERCENTS, type GoalProgress } from "@/domain/goals";

const MARKER_SIZE = 14;

/** A progress bar with a marker at each milestone. Decorative, like `ProgressBar`. */
export function MilestoneTrack({ progress }: { progress: GoalProgress }): ReactElement {
  const theme = useTheme();
  const color = progress.status === "reached" ? theme.success : theme.accent;

  return (
    <View style={styles.track} aria-hidden>
      <ProgressBar fillRatio={progress.fillRatio} color={color} />
      {MILESTONE_PERCENTS.map((percent) => (
        <View
          key={percent}
          style={[
            styles.marker,
            {
              left: `${percent}%`,
              borderColor: theme.surface,
              backgroundColor: progress.percent >= percent ? color : theme.border,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: MARKER_SIZE, justifyContent: "center" },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
});
