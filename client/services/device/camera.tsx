import { Camera as CameraPermissions, CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Camera, CameraPreviewProps } from "../camera";

function DeviceCameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraView = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraView.current?.takePictureAsync();
      if (!picture) throw new Error("takePictureAsync returned no picture");
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraView}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: Camera = {
  requestPermission: async () => (await CameraPermissions.requestCameraPermissionsAsync()).granted,
  Preview: DeviceCameraPreview,
};
