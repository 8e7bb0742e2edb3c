import { File, Paths } from "expo-file-system";
import { ImageManipulator, type ImageManipulatorContext } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { devicePhotoStore } from "./photoStore";

jest.mock("expo-crypto", () => ({ randomUUID: () => "new-id" }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function mockImage(width: number, height: number) {
  const savedFile = new File(Paths.cache, "saved.jpg");
  savedFile.write("jpeg");
  const image = {
    width,
    height,
    saveAsync: async () => ({ uri: savedFile.uri }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return context;
}

afterEach(async () => {
  for (const { photoRef } of await devicePhotoStore.listPhotos())
    await devicePhotoStore.deletePhoto(photoRef);
});

it.each([
  [4032, 3024, { width: 1280 }],
  [3024, 4032, { height: 1280 }],
  [640, 480, { width: 640 }],
])("resizes a %i by %i image to %j", async (width, height, expected) => {
  const context = mockImage(width, height);

  await devicePhotoStore.importImage("file:///source.heic");

  expect(context.resize).toHaveBeenCalledWith(expected);
});

it("moves an imported image to the document directory and returns only its name", async () => {
  mockImage(640, 480);

  const photoRef = await devicePhotoStore.importImage("file:///source.heic");

  expect(photoRef).toBe("new-id.jpg");
  expect(await devicePhotoStore.getPhotoUri(photoRef)).toBe(
    "file:///mock/document/photos/new-id.jpg",
  );
});

it("stores base64 data as bytes", async () => {
  await devicePhotoStore.writeBase64("a.jpg", "/9j/4AAQ");

  expect(await devicePhotoStore.listPhotos()).toEqual([{ photoRef: "a.jpg", byteCount: 6 }]);
  expect(await devicePhotoStore.readBase64("a.jpg")).toBe("/9j/4AAQ");
});

it("reports a missing photo as null", async () => {
  expect(await devicePhotoStore.getPhotoUri("a.jpg")).toBeNull();
  expect(await devicePhotoStore.readBase64("a.jpg")).toBeNull();
});

it("resolves with null when the library is canceled", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoStore.pickImage()).toBeNull();
});
