import { useCallback, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BORDER_WIDTH, RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useOverlay } from "@/context/OverlayContext";
import { useTheme } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";
import { Backdrop } from "./Backdrop";
import { Button } from "./Button";
import { Headline } from "./Headline";

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null removes the second button, for a message that only needs acknowledging. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

const DIALOG_PADDING = 24;

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onClose,
}: ConfirmOptions & { onClose: (isConfirmed: boolean) => void }): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const handleCancel = (): void => onClose(false);
  useAnnouncement(title);

  return (
    <View style={[styles.container, { paddingVertical: insets.top + SCREEN_MARGIN }]}>
      <Backdrop onPress={handleCancel} />
      <Animated.View
        entering={FadeIn.duration(160)}
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={handleCancel}
        style={[styles.dialog, { backgroundColor: theme.surface, borderColor: theme.border }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Headline variant="subheadline">{title}</Headline>
          <AppText color="textSecondary">{message}</AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            onPress={() => onClose(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="secondary" onPress={handleCancel} />
          )}
        </View>
      </Animated.View>
    </View>
  );
}

/** Returns a function that shows the dialog and resolves with whether the user confirmed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { openOverlay } = useOverlay();
  return useCallback(
    async (options) =>
      (await openOverlay<boolean>((closeOverlay) => (
        <ConfirmDialog {...options} onClose={closeOverlay} />
      ))) === true,
    [openOverlay],
  );
}

/** Returns a function that shows a dialog with only an OK button, and resolves once it closes. */
export function useAlert(): (options: Pick<ConfirmOptions, "title" | "message">) => Promise<void> {
  const requestConfirmation = useConfirm();

  return async (options) => {
    await requestConfirmation({ ...options, confirmLabel: "OK", cancelLabel: null });
  };
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "center", paddingHorizontal: SCREEN_MARGIN },
  dialog: {
    flexShrink: 1,
    paddingVertical: DIALOG_PADDING,
    borderRadius: RADIUS.sheet,
    borderWidth: BORDER_WIDTH,
  },
  content: { gap: SPACING.sm, paddingHorizontal: DIALOG_PADDING },
  buttons: { gap: SPACING.sm, paddingHorizontal: DIALOG_PADDING, paddingTop: SPACING.xl },
});
