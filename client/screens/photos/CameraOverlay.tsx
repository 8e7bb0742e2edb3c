import { useCallback, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { playLightHaptic } from "@/components/haptics";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { SpringPressable } from "@/components/SpringPressable";
import { HStack, VStack } from "@/components/Stack";
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useServices } from "@/context/ServicesContext";
import { useTheme } from "@/context/ThemeContext";
import { useIsLocked } from "@/hooks/useIsLocked";
import type { CameraHandle, CameraPreviewProps } from "@/services/camera";

import { PhotoOverlay } from "./PhotoOverlay";

type CameraStatus = "starting" | "ready" | "capturing" | "captureFailed" | "unavailable";

function ShutterButton(props: { disabled: boolean; onPress: () => void }): ReactElement {
  const { textPrimary } = useTheme();

  return (
    <SpringPressable
      aria-label="Take photo"
      style={[styles.shutter, { borderColor: textPrimary }]}
      {...props}
    >
      <View style={[styles.shutterDisc, { backgroundColor: textPrimary }]} />
    </SpringPressable>
  );
}

function Viewfinder({ onCapture }: { onCapture: (imageUri: string) => void }): ReactElement {
  const { Preview } = useServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraPreviewProps["facing"]>("back");
  const [status, setStatus] = useState<CameraStatus>("starting");
  const handleReady = useCallback(() => setStatus("ready"), []);
  const handleError = useCallback(() => setStatus("unavailable"), []);
  const isBusy = status === "starting" || status === "capturing";

  async function takePicture(): Promise<void> {
    if (!cameraRef.current) return;
    setStatus("capturing");
    playLightHaptic();
    try {
      onCapture(await cameraRef.current.takePicture());
    } catch {
      setStatus("captureFailed");
    }
  }

  if (status === "unavailable") {
    return (
      <EmptyState
        figure={<Icon name="camera-off" size={48} />}
        title="The camera didn’t start."
        message="Another app may be using it. You can close this and choose from your photos."
      />
    );
  }
  return (
    <>
      <View style={styles.preview}>
        <Preview ref={cameraRef} facing={facing} onReady={handleReady} onError={handleError} />
      </View>
      {status === "captureFailed" && (
        <VStack align="center" style={styles.notice}>
          <Notice tone="error" message="That one didn’t come out. Try again." />
        </VStack>
      )}
      <HStack justify="space-evenly">
        <View style={styles.spacer} />
        <ShutterButton disabled={isBusy} onPress={takePicture} />
        <IconButton
          icon="refresh-cw"
          variant="tonal"
          accessibilityLabel={facing === "back" ? "Use the front camera" : "Use the back camera"}
          disabled={isBusy}
          onPress={() => setFacing(facing === "back" ? "front" : "back")}
        />
      </HStack>
    </>
  );
}

/** `onClose` receives the picture's temporary URI, or null if the user cancels. */
export function CameraOverlay({
  onClose,
}: {
  onClose: (imageUri: string | null) => void;
}): ReactElement {
  // The lock hides overlays without unmounting them, which would leave the camera running.
  const isLocked = useIsLocked();

  return (
    <PhotoOverlay title="Camera" onDismiss={() => onClose(null)}>
      {!isLocked && <Viewfinder onCapture={onClose} />}
    </PhotoOverlay>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, borderRadius: RADIUS.sheet, overflow: "hidden" },
  notice: { paddingHorizontal: SCREEN_MARGIN },
  spacer: { width: MIN_TOUCH_SIZE },
  shutter: { padding: SPACING.xs, borderWidth: 3, borderRadius: RADIUS.pill },
  shutterDisc: { width: 60, height: 60, borderRadius: RADIUS.pill },
});
