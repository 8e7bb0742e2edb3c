import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

export function Spinner({ color = "accent" }: { color?: ColorToken }): ReactElement {
  const theme = useTheme();
  return <ActivityIndicator color={theme[color]} aria-hidden />;
}
