import type { ReactElement } from "react";
import { Platform, Text, type TextProps, type TextStyle } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { FONT_FAMILIES, getTextStyle, type TextVariant } from "@/constants/typography";
import { useFontScale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: "left" | "center" | "right";
  /** Lowers the variant's scale limit, for text in a fixed grid. */
  maxScale?: number;
}

const SERIF_FAMILIES: (string | undefined)[] = [FONT_FAMILIES.serif, FONT_FAMILIES.serifItalic];
const SERIF_LINE_HEIGHT_EM = 1.3;

/** iOS clips "$" and accents at the top of a tight line. This pads it without changing the layout. */
function getAscenderInsets({
  fontFamily,
  fontSize,
  lineHeight,
}: ReturnType<typeof getTextStyle>): TextStyle | undefined {
  if (Platform.OS !== "ios" || !SERIF_FAMILIES.includes(fontFamily)) return undefined;
  const paddingTop = Math.max(fontSize * SERIF_LINE_HEIGHT_EM - lineHeight, 0);
  return { paddingTop, marginVertical: -paddingTop / 2 };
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
  const textStyle = getTextStyle(variant, Math.min(useFontScale(), maxScale));

  return (
    <Text
      allowFontScaling={false}
      style={[
        textStyle,
        getAscenderInsets(textStyle),
        { color: theme[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
