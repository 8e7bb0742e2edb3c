import { useEffect, useState, type ReactElement } from "react";
import { Modal, StyleSheet, View, type GestureResponderEvent } from "react-native";

import { App } from "@/App";
import { deviceAppLifecycle } from "@/services/device/appLifecycle";

import { DevController, type AppPresence, type DevEnvironment } from "./DevController";
import { DevPanel } from "./panel/DevPanel";
import { Launcher } from "./widgets/Launcher";

interface DevAppProps {
  environment: DevEnvironment;
  onReady?: (controller: DevController) => void;
}

const PANEL_TOUCH_COUNT = 3;

/** Returns a React key, and a function that changes it and resolves after the next commit. */
function useRemount(): [number, () => Promise<void>] {
  const [resolvers, setResolvers] = useState<(() => void)[]>([]);
  useEffect(() => resolvers.at(-1)?.(), [resolvers]);
  return [
    resolvers.length,
    () => new Promise((resolve) => setResolvers((current) => [...current, resolve])),
  ];
}

/** The app with its dev services. A three-finger touch opens the dev panel. */
export function DevApp({ environment, onReady }: DevAppProps): ReactElement {
  const [mountCount, remountApp] = useRemount();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [appPresence, setAppPresence] = useState<AppPresence>("foreground");
  const [controller] = useState(
    () =>
      new DevController(environment, {
        remountApp,
        setAppPresence(presence) {
          setAppPresence(presence);
          setIsPanelOpen(false);
        },
      }),
  );
  const isLauncherVisible = appPresence !== "foreground";

  useEffect(
    () =>
      isLauncherVisible
        ? undefined
        : deviceAppLifecycle.subscribe(environment.fakes.appLifecycle.setState),
    [environment, isLauncherVisible],
  );
  useEffect(() => onReady?.(controller), [controller, onReady]);

  function handleTouchStart(event: GestureResponderEvent): void {
    if (event.nativeEvent.touches.length === PANEL_TOUCH_COUNT) setIsPanelOpen(true);
  }

  return (
    <View style={styles.root} onTouchStart={handleTouchStart}>
      <View style={[styles.root, isLauncherVisible && styles.hidden]}>
        {appPresence !== "terminated" && <App key={mountCount} services={environment.services} />}
      </View>
      {isLauncherVisible && <Launcher controller={controller} />}
      <Modal
        visible={isPanelOpen}
        animationType="slide"
        presentationStyle="pageSheet"
        onRequestClose={() => setIsPanelOpen(false)}
      >
        <DevPanel controller={controller} onClose={() => setIsPanelOpen(false)} />
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
  hidden: { display: "none" },
});
