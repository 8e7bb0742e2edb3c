import {
  createContext,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useBackButton } from "@/hooks/useBackButton";

import { useRequiredContext } from "./useRequiredContext";

interface OverlayController {
  /** Shows a sheet or a dialog. Resolves with the argument of `closeOverlay`, or null on dismissal. */
  openOverlay<T>(
    renderContent: (closeOverlay: (result: T | null) => void) => ReactNode,
  ): Promise<T | null>;
  dismissOverlays(): void;
}

interface Overlay {
  id: number;
  content: ReactNode;
  dismiss: () => void;
}

const OverlayContext = createContext<OverlayController | null>(null);

/** Draws overlays inside the app's view tree. A native modal would appear above the lock screen. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const overlayById = useRef(new Map<number, Overlay>());
  const nextId = useRef(0);
  const topOverlay = overlays.at(-1);

  const controller = useMemo<OverlayController>(
    () => ({
      openOverlay: <T,>(renderContent: (closeOverlay: (result: T | null) => void) => ReactNode) =>
        new Promise<T | null>((resolve) => {
          const id = nextId.current++;
          function closeOverlay(result: T | null): void {
            overlayById.current.delete(id);
            setOverlays([...overlayById.current.values()]);
            resolve(result);
          }
          Keyboard.dismiss();
          overlayById.current.set(id, {
            id,
            content: renderContent(closeOverlay),
            dismiss: () => closeOverlay(null),
          });
          setOverlays([...overlayById.current.values()]);
        }),
      dismissOverlays: () => overlayById.current.forEach((overlay) => overlay.dismiss()),
    }),
    [],
  );

  useBackButton(topOverlay?.dismiss);

  return (
    <OverlayContext value={controller}>
      <View style={styles.content} aria-hidden={topOverlay !== undefined} collapsable={false}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <View key={overlay.id} style={StyleSheet.absoluteFill} aria-hidden={overlay !== topOverlay}>
          {overlay.content}
        </View>
      ))}
    </OverlayContext>
  );
}

export function useOverlay(): OverlayController {
  return useRequiredContext(OverlayContext, "OverlayContext");
}

const styles = StyleSheet.create({ content: { flex: 1 } });
