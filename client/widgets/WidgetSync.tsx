import { useEffect } from "react";

import { useLocale } from "@/context/DeviceSettingsContext";
import { useServices } from "@/context/ServicesContext";
import { useToday } from "@/context/TodayContext";
import { useAppStore } from "@/hooks/useAppStore";

import { startWidgetSync } from "./startWidgetSync";

/** Mount it inside `RecoveryGate`: a journal that failed to load would be published as empty. */
export function WidgetSync(): null {
  const store = useAppStore();
  const services = useServices();
  const today = useToday();
  const locale = useLocale();

  useEffect(
    () => startWidgetSync(store, services, today, locale),
    [store, services, today, locale],
  );

  return null;
}
