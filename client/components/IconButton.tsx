import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS } from "@/constants/layout";
import type { ColorToken } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

interface IconButtonColors {
  content: ColorToken;
  background?: ColorToken;
}

const COLORS_BY_VARIANT = {
  plain: { content: "textPrimary" },
  onInverse: { content: "onInverse" },
  surface: { content: "textPrimary", background: "surface" },
  tonal: { content: "textPrimary", background: "surfaceVariant" },
  accent: { content: "onAccent", background: "accent" },
} satisfies Record<string, IconButtonColors>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "plain",
  disabled,
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const { content, background }: IconButtonColors = COLORS_BY_VARIANT[variant];

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: theme[background] }]}
    >
      <Icon name={icon} size={21} color={content} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
});
