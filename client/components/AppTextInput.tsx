import type { ReactElement } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { isDarkTheme } from "@/constants/theme";
import { getTextStyle, type TextVariant } from "@/constants/typography";
import { useFontScale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";
import { useIsLocked } from "@/hooks/useIsLocked";

export interface AppTextInputProps extends TextInputProps {
  "aria-label": string;
  variant?: TextVariant;
}

/** A borderless text input in one of the text variants. */
export function AppTextInput({
  variant = "body",
  style,
  ...props
}: AppTextInputProps): ReactElement {
  const theme = useTheme();
  const isLocked = useIsLocked();
  // `lineHeight` is omitted because it shifts a single-line input's text off center on iOS.
  const { fontFamily, fontSize } = getTextStyle(variant, useFontScale());

  return (
    <TextInput
      allowFontScaling={false}
      readOnly={isLocked}
      keyboardAppearance={isDarkTheme(theme) ? "dark" : "light"}
      placeholderTextColor={theme.textSecondary}
      cursorColor={theme.accent}
      enterKeyHint="done"
      style={[styles.input, { fontFamily, fontSize, color: theme.textPrimary }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.xs,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
