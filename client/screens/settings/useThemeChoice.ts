import { useColorScheme } from "react-native";

import { resolveThemeName } from "@/constants/theme";
import type { ThemeName } from "@/domain/schemas/settings";
import { useChangeSettings, useSettings } from "@/hooks/useSettings";

interface ThemeChoice {
  /** The theme on screen, which differs from the stored one when the phone's scheme overrides it. */
  themeName: ThemeName;
  followsSystemTheme: boolean;
  selectTheme: (theme: ThemeName) => void;
  setFollowsSystemTheme: (followsSystemTheme: boolean) => void;
}

export function useThemeChoice(): ThemeChoice {
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const isSystemDark = useColorScheme() === "dark";
  const themeName = resolveThemeName(settings, isSystemDark);

  return {
    themeName,
    followsSystemTheme: settings.followsSystemTheme,
    selectTheme(theme) {
      const isOverridden = resolveThemeName({ ...settings, theme }, isSystemDark) !== theme;
      void changeSettings(isOverridden ? { theme, followsSystemTheme: false } : { theme });
    },
    setFollowsSystemTheme(followsSystemTheme) {
      void changeSettings({ theme: themeName, followsSystemTheme });
    },
  };
}
