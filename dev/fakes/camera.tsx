import { useEffect, useImperativeHandle, type ReactElement } from "react";
import { Image, StyleSheet } from "react-native";

import type { Camera, CameraPreviewProps } from "@/services/camera";

import type { DevOptions } from "../DevOptions";
import { JPEG_URI_PREFIX } from "./photoStore";
import samplePhotos from "../samples/photos.json";

const PICTURE_URI = JPEG_URI_PREFIX + samplePhotos.receipt;

export function createFakeCamera(options: DevOptions): Camera {
  const getMode = options.defineOption("Camera", [
    "works",
    "denied",
    "unavailable",
    "capture fails",
  ]);

  function FakeCameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
    useImperativeHandle(ref, () => ({
      async takePicture() {
        if (getMode() === "capture fails") throw new Error("Simulated camera fault: capture fails");
        return PICTURE_URI;
      },
    }));
    useEffect(() => (getMode() === "unavailable" ? onError() : onReady()), [onReady, onError]);

    return <Image source={{ uri: PICTURE_URI }} style={StyleSheet.absoluteFill} aria-hidden />;
  }

  return { requestPermission: async () => getMode() !== "denied", Preview: FakeCameraPreview };
}
