import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface ToastOptions {
  message: string;
  tone?: keyof typeof ICON_BY_TONE;
  action?: { label: string; onPress: () => void };
}

const ICON_BY_TONE = { success: "check-circle", info: "info", error: "alert-circle" } as const;
const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and a footer button. */
const BOTTOM_OFFSET = 76;
const NO_ANIMATION = { type: "timing", duration: 0 } as const;

export function showToast(options: ToastOptions): void {
  const isBrief = !options.action && (options.tone ?? "success") === "success";
  Toast.show({
    type: "message",
    props: options,
    visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
}

function ToastMessage({ message, tone = "success", action }: ToastOptions): ReactElement {
  const theme = useTheme();
  useAnnouncement(message);

  function handleAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View
      style={[
        styles.toast,
        { backgroundColor: theme.inverseSurface, borderColor: theme.onInverseSecondary },
      ]}
    >
      <View style={styles.message}>
        <Icon name={ICON_BY_TONE[tone]} size={18} color="onInverse" />
        <AppText role="status" variant="captionStrong" color="onInverse" style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <AppText variant="captionStrong" color="onInverse" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

// The library only moves a hidden toast off screen, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The library's `avoidKeyboard` has no effect on Android.
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={Math.max(keyboardHeight, insets.bottom) + BOTTOM_OFFSET}
      avoidKeyboard={false}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  // Touches pass through to the screen everywhere except on the action.
  toast: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: RADIUS.sheet,
    borderWidth: BORDER_WIDTH,
    pointerEvents: "box-none",
  },
  message: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: "none",
  },
  text: { flexShrink: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingRight: SPACING.xl,
    paddingLeft: SPACING.xs,
  },
  actionLabel: { textDecorationLine: "underline" },
});
