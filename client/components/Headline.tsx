import type { PropsWithChildren, ReactElement } from "react";
import { Text } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/context/ThemeContext";

import { AppText, type AppTextProps } from "./AppText";

/** The serif sentence that opens a screen. It contains one `Accent`. */
export function Headline(props: AppTextProps): ReactElement {
  return <AppText variant="headline" role="heading" {...props} />;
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
