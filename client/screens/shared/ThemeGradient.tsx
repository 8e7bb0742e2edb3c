import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import type { Theme } from "@/constants/theme";

/** The header colors of `theme`, from the top left corner to the bottom right. */
export function ThemeGradient({ theme, ...viewProps }: ViewProps & { theme: Theme }): ReactElement {
  const [startColor, middleColor, endColor] = theme.headerGradient;

  return (
    <LinearGradient
      colors={[startColor, middleColor, endColor]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...viewProps}
    />
  );
}
