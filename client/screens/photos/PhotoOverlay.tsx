import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { HStack } from "@/components/Stack";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { THEMES } from "@/constants/theme";
import { ThemeProvider } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface PhotoOverlayProps {
  title: string;
  headerActions?: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

const DARK_PREFERENCES = { theme: "cocoa", followsSystemTheme: false } as const;

/** The full-screen frame of the camera and the viewer, dark in every theme. Show it with `openOverlay`. */
export function PhotoOverlay({
  title,
  headerActions,
  onDismiss,
  children,
}: PhotoOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <ThemeProvider preferences={DARK_PREFERENCES}>
      <StatusBar style="light" />
      <Animated.View
        entering={FadeIn.duration(160)}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[
          styles.overlay,
          { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, SPACING.lg) },
        ]}
      >
        <HStack style={styles.header}>
          <AppText variant="label" color="textSecondary" role="heading" style={styles.title}>
            {title}
          </AppText>
          {headerActions}
          <IconButton icon="x" accessibilityLabel="Close" onPress={onDismiss} />
        </HStack>
        {children}
      </Animated.View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, gap: SPACING.lg, backgroundColor: THEMES[DARK_PREFERENCES.theme].background },
  header: { marginTop: SPACING.xs, paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.sm },
  title: { flex: 1 },
});
