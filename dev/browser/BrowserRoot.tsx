import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { THEMES } from "@/constants/theme";

import { DevApp } from "../DevApp";
import type { DevController } from "../DevController";
import { createBrowserEnvironment } from "./browserEnvironment";
import { DevPanel } from "../panel/DevPanel";

declare global {
  interface Window {
    devController: DevController;
    onDevControllerReady?: (controller: DevController) => void;
  }
}

const MIN_SIDE_PANEL_WIDTH = 820;
const PHONE_FRAME_STYLE = { width: 390, border: "none", borderRadius: 32 };

function publishController(controller: DevController): void {
  window.devController = controller;
  window.frameElement?.ownerDocument.defaultView?.onDevControllerReady?.(controller);
}

function FullWindowApp(): ReactElement {
  const [environment] = useState(createBrowserEnvironment);
  return <DevApp environment={environment} onReady={publishController} />;
}

/** The app runs in an iframe, so that its window has a phone's dimensions. */
function AppBesidePanel(): ReactElement {
  const [controller, setController] = useState<DevController | null>(null);

  useEffect(() => {
    window.onDevControllerReady = setController;
  }, []);

  return (
    <View style={styles.page}>
      <View style={styles.columns}>
        <iframe
          title="Tuckjar"
          src={window.location.href}
          allow="camera"
          style={PHONE_FRAME_STYLE}
        />
        <View style={styles.panel}>{controller && <DevPanel controller={controller} />}</View>
      </View>
    </View>
  );
}

export function BrowserRoot(): ReactElement {
  const [isWideWindow] = useState(() => window.innerWidth >= MIN_SIDE_PANEL_WIDTH);
  return isWideWindow ? <AppBesidePanel /> : <FullWindowApp />;
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 16,
    backgroundColor: THEMES.cocoa.background,
  },
  columns: { flex: 1, flexDirection: "row", gap: 16, maxHeight: 844 },
  panel: { width: 380, borderRadius: 32, overflow: "hidden" },
});
