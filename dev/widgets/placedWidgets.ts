import type { WidgetInfo } from "react-native-android-widget";

import { WIDGET_NAMES } from "@/widgets/android/buildWidget";

export const WIDGET_GAP = 20;

const SCREEN_INFO = { screenWidthDp: 390, screenHeightDp: 844, density: 2, densityDpi: 320 };

/** Returns two small list widgets, a medium one and a quote widget, with ids 1 to 4. */
export function listPlacedWidgets(screenWidth = SCREEN_INFO.screenWidthDp): WidgetInfo[] {
  const mediumWidth = screenWidth - 2 * WIDGET_GAP;
  const smallWidth = (mediumWidth - WIDGET_GAP) / 2;

  return [
    { widgetId: 1, widgetName: WIDGET_NAMES.list, width: smallWidth },
    { widgetId: 2, widgetName: WIDGET_NAMES.list, width: smallWidth },
    { widgetId: 3, widgetName: WIDGET_NAMES.list, width: mediumWidth },
    { widgetId: 4, widgetName: WIDGET_NAMES.quote, width: mediumWidth },
  ].map((widget) => ({ ...widget, height: smallWidth, screenInfo: SCREEN_INFO }));
}
