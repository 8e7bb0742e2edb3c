import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { Dimensions } from "react-native";
import { shallowEqual } from "react-redux";

import type { Locale } from "@/domain/locale";

import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

const LocaleContext = createContext<Locale | null>(null);
const FontScaleContext = createContext<number | null>(null);

/** Provides the region and the text size, both of which can change while the app is running. */
export function DeviceSettingsProvider({ children }: PropsWithChildren): ReactElement {
  const { appLifecycle, deviceSettings } = useServices();
  const [locale, setLocale] = useState(() => deviceSettings.getLocale());
  const [fontScale, setFontScale] = useState(() => deviceSettings.getFontScale());

  useEffect(() => {
    function readSettings(): void {
      const nextLocale = deviceSettings.getLocale();
      setLocale((currentLocale) =>
        shallowEqual(currentLocale, nextLocale) ? currentLocale : nextLocale,
      );
      setFontScale(deviceSettings.getFontScale());
    }
    const dimensionsSubscription = Dimensions.addEventListener("change", readSettings);
    const unsubscribeFromLifecycle = appLifecycle.subscribe(readSettings);
    return () => {
      dimensionsSubscription.remove();
      unsubscribeFromLifecycle();
    };
  }, [appLifecycle, deviceSettings]);

  return (
    <LocaleContext value={locale}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </LocaleContext>
  );
}

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, "LocaleContext");
}

export function useFontScale(): number {
  return useRequiredContext(FontScaleContext, "FontScaleContext");
}
