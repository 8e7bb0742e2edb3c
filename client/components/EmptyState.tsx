import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import type { GradientName } from "@/illustrations/palette";

import { AppText } from "./AppText";
import { GradientTile } from "./GradientTile";
import { Headline } from "./Headline";
import { Mascot } from "./Mascot";

interface EmptyStateProps {
  title: ReactNode;
  message: string;
  gradientName?: GradientName;
  /** Replaces the empty mascot. */
  figure?: ReactNode;
  /** The button that leads out of the state. */
  children?: ReactNode;
}

/** Explains why there is nothing to show and what to do next. */
export function EmptyState({
  title,
  message,
  gradientName = "purple",
  figure,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <GradientTile gradientName={gradientName} style={styles.tile}>
        {figure ?? <Mascot size={104} fillRatio={0} />}
      </GradientTile>
      <Headline variant="subheadline" align="center">
        {title}
      </Headline>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  tile: { width: 128, height: 128, marginBottom: SPACING.md, borderRadius: RADIUS.sheet },
  message: { maxWidth: 300, marginBottom: SPACING.md },
});
