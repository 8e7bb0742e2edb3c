import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement } from "react";

import { isDarkTheme } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useTheme } from "@/context/ThemeContext";

/** Applies the theme to the status bar, the native root view, native dialogs and the keyboard. */
export function SystemAppearance({
  followsSystemTheme,
}: {
  followsSystemTheme: boolean;
}): ReactElement {
  const { nativeAppearance } = useServices();
  const theme = useTheme();
  const themeScheme = isDarkTheme(theme) ? "dark" : "light";
  const colorScheme = followsSystemTheme ? "unspecified" : themeScheme;

  useEffect(() => nativeAppearance.setColorScheme(colorScheme), [colorScheme, nativeAppearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.background);
  }, [theme]);

  return <StatusBar style={isDarkTheme(theme) ? "light" : "dark"} />;
}
