import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { useConfirm } from "@/components/ConfirmDialog";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { showToast } from "@/components/Toast";
import { useOverlay } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { useExternalActivity } from "@/hooks/useExternalActivity";
import { usePlus } from "@/hooks/usePlus";

import { CameraOverlay } from "./CameraOverlay";
import { ImportProgress } from "./ImportProgress";
import { useUpgradePrompt } from "../shared/useUpgradePrompt";

type PhotoSource = "camera" | "library";

const DENIAL_TEXT_BY_SOURCE = {
  camera: {
    title: "Tuckjar can’t use the camera.",
    message: "To take a photo, allow the camera for Tuckjar in your phone’s settings.",
  },
  library: {
    title: "Tuckjar can’t open that photo.",
    message: "Try another one, or allow photos for Tuckjar in your phone’s settings.",
  },
};

function SourceSheet({ onClose }: { onClose: (source: PhotoSource | null) => void }): ReactElement {
  return (
    <Sheet title="Add a photo" onDismiss={() => onClose(null)}>
      <RowGroup>
        <Row icon="camera" label="Use the camera" onPress={() => onClose("camera")} />
        <Row icon="image" label="Choose from my photos" onPress={() => onClose("library")} />
      </RowGroup>
      <Notice tone="info" message="Photos stay on this phone and in backups you make." />
    </Sheet>
  );
}

/** Returns a function that takes or picks a photo, stores it, and resolves with its ref or null. */
export function useAddPhoto(): () => Promise<string | null> {
  const { camera, linkOpener, photoStore } = useServices();
  const { isActive: isPlusActive } = usePlus();
  const { openOverlay } = useOverlay();
  const requestConfirmation = useConfirm();
  const promptUpgrade = useUpgradePrompt();
  const runExternalActivity = useExternalActivity();

  async function explainDenial(source: PhotoSource): Promise<null> {
    const labels = { confirmLabel: "Open settings", cancelLabel: "Not now" };
    if (await requestConfirmation({ ...DENIAL_TEXT_BY_SOURCE[source], ...labels }))
      await linkOpener.openSystemSettings();
    return null;
  }

  async function captureImage(): Promise<string | null> {
    const isGranted = await runExternalActivity(() => camera.requestPermission());
    if (!isGranted) return explainDenial("camera");
    return openOverlay<string>((closeOverlay) => <CameraOverlay onClose={closeOverlay} />);
  }

  async function importImage(imageUri: string): Promise<string | null> {
    const result = photoStore.importImage(imageUri).catch(() => {
      showToast({
        tone: "error",
        message: "That photo didn’t save. Check that your phone has free space, then try again.",
      });
      return null;
    });
    // Covers the form, so that it cannot be saved without the photo.
    await openOverlay((closeOverlay) => (
      <ImportProgress result={result} onDone={() => closeOverlay(null)} />
    ));
    return result;
  }

  return async () => {
    if (!isPlusActive) {
      await promptUpgrade("photos");
      return null;
    }
    const source = await openOverlay<PhotoSource>((closeOverlay) => (
      <SourceSheet onClose={closeOverlay} />
    ));
    if (!source) return null;

    const request =
      source === "camera" ? captureImage() : runExternalActivity(() => photoStore.pickImage());
    const imageUri = await request.catch(() => explainDenial(source));
    return imageUri === null ? null : importImage(imageUri);
  };
}
