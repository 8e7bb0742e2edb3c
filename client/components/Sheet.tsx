import { useEffect, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BORDER_WIDTH, RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Backdrop } from "./Backdrop";
import { Headline } from "./Headline";
import { IconButton } from "./IconButton";

interface SheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

const SLIDE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };

/** A bottom sheet. Show it with `openOverlay`. */
export function Sheet({ title, onDismiss, children, footer }: SheetProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useAnnouncement(title);

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Backdrop onPress={onDismiss} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[
          styles.sheet,
          slideStyle,
          {
            backgroundColor: theme.background,
            borderColor: theme.border,
            paddingBottom: Math.max(insets.bottom, SPACING.md),
          },
        ]}
      >
        <View style={styles.header}>
          <Headline variant="subheadline" style={styles.title}>
            {title}
          </Headline>
          <IconButton icon="x" accessibilityLabel="Close" onPress={onDismiss} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  // The border separates a dark sheet from the scrim. Its sides lie outside the window.
  sheet: {
    flexShrink: 1,
    marginHorizontal: -BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    marginBottom: -BORDER_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.lg,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
