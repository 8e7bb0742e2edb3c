import type { PropsWithChildren, ReactElement } from "react";
import { Text, useWindowDimensions } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/context/ThemeContext";

import { AppText, type AppTextProps } from "./AppText";

const MIN_FULL_SIZE_WIDTH = 360;

/** The serif sentence that opens a screen. It contains one `Accent`. */
export function Headline(props: AppTextProps): ReactElement {
  const variant = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH ? "subheadline" : "headline";
  return <AppText variant={variant} role="heading" {...props} />;
}

/** An italic span that inherits its size from the surrounding text. */
export function Accent({
  color = "accent",
  children,
}: PropsWithChildren<{ color?: ColorToken }>): ReactElement {
  const theme = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={{ fontFamily: FONT_FAMILIES.serifItalic, color: theme[color] }}
    >
      {children}
    </Text>
  );
}
