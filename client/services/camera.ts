import type { ComponentType, Ref } from "react";

export interface CameraHandle {
  /** Resolves with a temporary URI. Call it only after `onReady`. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: "back" | "front";
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Resolves with whether the app may use the camera. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
