import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from "@/constants/layout";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export interface ScreenHeaderProps {
  title: string;
  /** A pushed screen has Back, an editor has Close, and a tab has neither. */
  kind?: "pushed" | "editor" | "tab";
  /** Icon buttons at the right edge. */
  headerActions?: ReactNode;
}

const TITLE_COLORS = { pushed: "textPrimary", editor: "textSecondary", tab: "accent" } as const;

export function ScreenHeader({
  title,
  kind = "pushed",
  headerActions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={[styles.header, styles[kind]]}>
      {kind === "pushed" && (
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Back"
          onPress={() => navigation.goBack()}
        />
      )}
      <AppText
        variant="label"
        color={TITLE_COLORS[kind]}
        role="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {headerActions}
      {kind === "editor" && (
        <IconButton icon="x" accessibilityLabel="Close" onPress={() => navigation.goBack()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
  },
  pushed: { marginTop: SPACING.xs },
  editor: { marginTop: SPACING.xs, paddingLeft: SCREEN_MARGIN },
  tab: {
    minHeight: 0,
    paddingBottom: SPACING.xs,
    marginTop: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1, marginRight: SPACING.md },
});
