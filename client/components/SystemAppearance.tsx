import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement } from "react";

import { isDarkTheme } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

/** Applies the theme to the status bar and to the native root view. */
export function SystemAppearance(): ReactElement {
  const theme = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(theme.background);
  }, [theme]);

  return <StatusBar style={isDarkTheme(theme) ? "light" : "dark"} />;
}
