import { createContext, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { resolveThemeName, THEMES, type Theme } from "@/constants/theme";
import type { Preferences } from "@/domain/schemas/settings";

import { useRequiredContext } from "./useRequiredContext";

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  preferences: Pick<Preferences, "theme" | "followsSystemTheme">;
  children: ReactNode;
}

export function ThemeProvider({ preferences, children }: ThemeProviderProps): ReactElement {
  const isSystemDark = useColorScheme() === "dark";
  return (
    <ThemeContext value={THEMES[resolveThemeName(preferences, isSystemDark)]}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, "ThemeContext");
}
