import { useLocale } from "@/context/DeviceSettingsContext";

import { useActiveLists } from "./useLists";

/** Returns the currency of the first list on Home, or of the region if there is no list. */
export function useDefaultCurrency(): string {
  const locale = useLocale();
  return useActiveLists().at(0)?.currency ?? locale.currency;
}
