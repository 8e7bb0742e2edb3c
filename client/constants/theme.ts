import type { ThemeName } from "@/domain/schemas/settings";

import themes from "./themes.json";

export type Theme = (typeof themes)[ThemeName];
export type ColorToken = Exclude<keyof Theme, "scheme" | "chart" | "headerGradient">;

export const THEMES: Record<ThemeName, Theme> = themes;

const COUNTERPART_THEMES: Record<ThemeName, ThemeName> = {
  peach: "cocoa",
  cocoa: "peach",
  mint: "midnight",
  midnight: "mint",
};

export function isDarkTheme(theme: Theme): boolean {
  return theme.scheme === "dark";
}

/** Returns the theme to display, given the user's choice and the phone's color scheme. */
export function resolveThemeName(
  { theme, followsSystemTheme }: { theme: ThemeName; followsSystemTheme: boolean },
  isSystemDark: boolean,
): ThemeName {
  const needsCounterpart = followsSystemTheme && isDarkTheme(THEMES[theme]) !== isSystemDark;
  return needsCounterpart ? COUNTERPART_THEMES[theme] : theme;
}

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

export const SCRIM_COLOR = "#140B0F99";
