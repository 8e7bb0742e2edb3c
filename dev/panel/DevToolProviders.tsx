import { useFonts } from "expo-font";
import type { PropsWithChildren, ReactElement } from "react";

import { FONT_ASSETS } from "@/constants/fontAssets";
import { DeviceSettingsProvider } from "@/context/DeviceSettingsContext";
import { ServicesContext } from "@/context/ServicesContext";
import { ThemeProvider } from "@/context/ThemeContext";
import type { Services } from "@/services";

export const DEV_TOOL_THEME = { theme: "midnight", followsSystemTheme: false } as const;

/** Lets dev tools use the design system outside the app. */
export function DevToolProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  useFonts(FONT_ASSETS);

  return (
    <ServicesContext value={services}>
      <DeviceSettingsProvider>
        <ThemeProvider preferences={DEV_TOOL_THEME}>{children}</ThemeProvider>
      </DeviceSettingsProvider>
    </ServicesContext>
  );
}
