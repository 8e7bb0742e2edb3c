import { LinearGradient } from "expo-linear-gradient";
import { useMemo, useState, useSyncExternalStore, type ReactElement } from "react";
import { ScrollView, StyleSheet, useColorScheme, useWindowDimensions, View } from "react-native";
import type { WidgetInfo } from "react-native-android-widget";

import { Chip, ChipGroup } from "@/components/Chip";
import { THEMES } from "@/constants/theme";
import { APP_URL } from "@/domain/deepLinks";
import { WIDGET_NAMES } from "@/widgets/android/buildWidget";
import { WidgetConfigurationRoot } from "@/widgets/android/WidgetConfigurationRoot";

import type { DevController } from "../DevController";
import { PlacedWidget } from "./PlacedWidget";
import { listPlacedWidgets, WIDGET_GAP } from "./placedWidgets";
import { DevToolProviders } from "../panel/DevToolProviders";

const [START_COLOR, MIDDLE_COLOR, END_COLOR] = THEMES.peach.headerGradient;

/** A stand-in for Android's home screen. A long press on a list widget configures it. */
export function Launcher({ controller }: { controller: DevController }): ReactElement {
  const { fakes, options, services } = controller.environment;
  const { width } = useWindowDimensions();
  const isDark = useColorScheme() === "dark";
  const widgets = useMemo(() => listPlacedWidgets(Math.floor(width)), [width]);
  const [configuredWidget, setConfiguredWidget] = useState<WidgetInfo | null>(null);
  const today = useSyncExternalStore(
    (listener) => options.subscribe(listener),
    () => controller.getToday(),
  );

  if (configuredWidget) {
    return (
      <WidgetConfigurationRoot
        services={{ ...services, storage: fakes.widgetPublisher.storage }}
        widgetInfo={configuredWidget}
        // The widgets redraw when they mount again.
        renderWidget={() => undefined}
        setResult={() => setConfiguredWidget(null)}
      />
    );
  }
  return (
    <LinearGradient colors={[START_COLOR, MIDDLE_COLOR, END_COLOR]} style={styles.wallpaper}>
      <ScrollView contentContainerStyle={styles.content}>
        <View key={today} style={styles.grid}>
          {widgets.map((widget) => (
            <PlacedWidget
              key={widget.widgetId}
              fakes={fakes}
              widgetInfo={widget}
              isDark={isDark}
              onOpenUrl={(url) => controller.openUrl(url)}
              onLongPress={() =>
                setConfiguredWidget(widget.widgetName === WIDGET_NAMES.list ? widget : null)
              }
            />
          ))}
        </View>
        <DevToolProviders services={services}>
          <ChipGroup>
            <Chip label="Open the app" onPress={() => controller.openUrl(APP_URL)} />
            <Chip label="Quit the app" onPress={() => controller.quitApp()} />
            <Chip label="Next day" onPress={() => controller.moveClock(1)} />
          </ChipGroup>
        </DevToolProviders>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: { flex: 1 },
  content: { gap: WIDGET_GAP, paddingHorizontal: WIDGET_GAP, paddingVertical: 72 },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: WIDGET_GAP },
});
