import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { getTextStyle, type TextVariant } from "@/constants/typography";
import { useFontScale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: "left" | "center" | "right";
  /** Lowers the variant's scale limit, for text in a fixed grid. */
  maxScale?: number;
}

/** The only text component. It applies the user's text size itself, with a limit per variant. */
export function AppText({
  variant = "body",
  color = "textPrimary",
  align,
  maxScale = Infinity,
  style,
  ...props
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const fontScale = Math.min(useFontScale(), maxScale);

  return (
    <Text
      allowFontScaling={false}
      style={[getTextStyle(variant, fontScale), { color: theme[color], textAlign: align }, style]}
      {...props}
    />
  );
}
