import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import type { WidgetInfo, WidgetRepresentation } from "react-native-android-widget";

import { handleWidgetTask } from "@/widgets/android/handleWidgetTask";

import type { FakeServices } from "../fakes";
import { WidgetElementView, type WidgetGestures } from "./WidgetElementView";

interface PlacedWidgetProps extends WidgetGestures {
  fakes: Pick<FakeServices, "clock" | "widgetPublisher">;
  widgetInfo: WidgetInfo;
  isDark: boolean;
}

function selectVariant(widget: WidgetRepresentation, isDark: boolean): ReactElement {
  if (!("light" in widget)) return widget;
  return (isDark && widget.dark) || widget.light;
}

/** Runs the real Android task handler on mount and after each publication, and draws its output. */
export function PlacedWidget({
  fakes: { clock, widgetPublisher },
  widgetInfo,
  isDark,
  ...gestures
}: PlacedWidgetProps): ReactElement {
  const [widget, setWidget] = useState<WidgetRepresentation | null>(null);
  const { widgetId, width, height } = widgetInfo;

  useEffect(() => {
    function updateWidget(): void {
      void handleWidgetTask(
        { storage: widgetPublisher.storage, clock },
        { widgetAction: "WIDGET_UPDATE", widgetInfo, renderWidget: setWidget },
      );
    }
    updateWidget();
    return widgetPublisher.subscribe(updateWidget);
  }, [clock, widgetInfo, widgetPublisher]);

  return (
    <View testID={`widget-${widgetId}`} style={{ width, height }}>
      {widget && <WidgetElementView element={selectVariant(widget, isDark)} {...gestures} />}
    </View>
  );
}
