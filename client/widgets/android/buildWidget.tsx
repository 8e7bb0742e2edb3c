import type { ReactElement } from "react";
import type { WidgetInfo } from "react-native-android-widget";

import { SPACING } from "@/constants/layout";
import { resolveThemeName } from "@/constants/theme";
import type { IsoDate } from "@/domain/dates";
import { DEFAULT_PREFERENCES } from "@/domain/schemas/settings";

import { buildQuoteDay, getWidgetColors } from "../buildSnapshot";
import type { WidgetColors, WidgetSnapshot } from "../snapshotSchema";
import { BalanceWidget } from "./BalanceWidget";
import { getListWidgetContent } from "./listWidgetContent";
import { MessageWidget } from "./MessageWidget";
import { QuoteWidget } from "./QuoteWidget";
import type { WidgetLayout } from "./widgetParts";
import type { WidgetBindings } from "./widgetStorage";

/** The receiver names in app.json. */
export const WIDGET_NAMES = { list: "MoneyList", quote: "DailyQuote" } as const;

interface WidgetData {
  snapshot: WidgetSnapshot | null;
  bindings: WidgetBindings;
  today: IsoDate;
}

/** A launcher reports a size of 0 until it has placed the widget. */
const MIN_SIZE = 120;
const MIN_MEDIUM_WIDTH = 270;
const MIN_FULL_PADDING_SIZE = 150;

function getLayout(info: WidgetInfo, colors: WidgetColors): WidgetLayout {
  const width = Math.max(info.width, MIN_SIZE);
  const height = Math.max(info.height, MIN_SIZE);
  const padding = Math.min(width, height) < MIN_FULL_PADDING_SIZE ? SPACING.md : SPACING.lg;
  return {
    colors,
    padding,
    width: width - 2 * padding,
    height: height - 2 * padding,
    isMedium: width >= MIN_MEDIUM_WIDTH,
  };
}

function buildVariant(info: WidgetInfo, data: WidgetData, isDark: boolean): ReactElement {
  const { snapshot, bindings, today } = data;
  const colors =
    snapshot?.[isDark ? "darkColors" : "lightColors"] ??
    getWidgetColors(resolveThemeName(DEFAULT_PREFERENCES, isDark));
  const layout = getLayout(info, colors);

  // The quotes are in the JS bundle, so this widget never goes out of date.
  if (info.widgetName === WIDGET_NAMES.quote) {
    return <QuoteWidget quote={buildQuoteDay(today)} layout={layout} />;
  }
  const content = getListWidgetContent(snapshot, bindings.get(info.widgetId), today);
  if ("balance" in content) return <BalanceWidget content={content} layout={layout} />;
  return <MessageWidget content={content} layout={layout} />;
}

/** Returns both variants. The launcher switches between them with the phone's dark mode. */
export function buildWidget(
  info: WidgetInfo,
  data: WidgetData,
): { light: ReactElement; dark: ReactElement } {
  return { light: buildVariant(info, data, false), dark: buildVariant(info, data, true) };
}
