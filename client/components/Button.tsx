import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { BORDER_WIDTH, BUTTON_HEIGHT, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { ColorToken } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { SpringPressable } from "./SpringPressable";

interface ButtonColors {
  content: ColorToken;
  background?: ColorToken;
  border?: ColorToken;
}

const COLORS_BY_VARIANT = {
  primary: { content: "onInverse", background: "inverseSurface" },
  secondary: { content: "textPrimary", border: "border" },
  onInverse: { content: "onInverse", border: "onInverseSecondary" },
  text: { content: "textPrimary" },
  destructive: { content: "surface", background: "error" },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  size?: "regular" | "small";
  icon?: IconName;
  /** Replaces `label` for screen readers, where the label alone lacks context. */
  accessibilityLabel?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Shares the width of a wrapping row with its siblings. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  accessibilityLabel = label,
  disabled,
  isBusy,
  fill,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { content, background, border }: ButtonColors = COLORS_BY_VARIANT[variant];

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        size === "small" && styles.small,
        fill && styles.fill,
        background && { backgroundColor: theme[background] },
        border && { borderColor: theme[border], borderWidth: BORDER_WIDTH },
        style,
      ]}
    >
      {isBusy && <Spinner color={content} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={content} />}
      <AppText
        variant={size === "small" ? "captionStrong" : "bodyStrong"}
        color={content}
        align="center"
        maxScale={1.6}
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.xl + SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  fill: { flexGrow: 1, minWidth: "45%", maxWidth: "100%", paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
