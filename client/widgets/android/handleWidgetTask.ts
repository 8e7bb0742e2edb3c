import type { WidgetTaskHandlerProps } from "react-native-android-widget";

import { toIsoDate } from "@/domain/dates";
import type { Services } from "@/services";

import { buildWidget } from "./buildWidget";
import { readBindings, readSnapshot, removeBinding } from "./widgetStorage";

/** Runs without UI, often while the app is closed. It must not open the journal store. */
export async function handleWidgetTask(
  { storage, clock }: Pick<Services, "storage" | "clock">,
  { widgetAction, widgetInfo, renderWidget }: WidgetTaskHandlerProps,
): Promise<void> {
  if (widgetAction === "WIDGET_DELETED") return removeBinding(storage, widgetInfo.widgetId);

  const bindings = await readBindings(storage);
  // Read last, so that a locked snapshot published meanwhile is not drawn over with figures.
  const snapshot = await readSnapshot(storage);
  renderWidget(buildWidget(widgetInfo, { snapshot, bindings, today: toIsoDate(clock.getNow()) }));
}
