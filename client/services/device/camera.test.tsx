import { render } from "@testing-library/react-native";
import { createRef, useImperativeHandle as mockUseImperativeHandle, type Ref } from "react";

import type { CameraHandle } from "../camera";
import { deviceCamera } from "./camera";

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
  CameraView({ ref }: { ref: Ref<unknown> }) {
    mockUseImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: "file:///picture.jpg" }),
    }));
    return null;
  },
}));

it("reports a denied permission", async () => {
  expect(await deviceCamera.requestPermission()).toBe(false);
});

it("resolves with the picture's URI", async () => {
  const ref = createRef<CameraHandle>();
  render(<deviceCamera.Preview ref={ref} facing="back" onReady={jest.fn()} onError={jest.fn()} />);

  expect(await ref.current?.takePicture()).toBe("file:///picture.jpg");
});
