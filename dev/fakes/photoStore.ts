import type { PhotoStore } from "@/services/photoStore";

import type { DevOptions } from "../DevOptions";
import { createMemoryDirectory, type FakeDirectory } from "./directory";
import samplePhotos from "../samples/photos.json";

export const JPEG_URI_PREFIX = "data:image/jpeg;base64,";

/** The parts that a platform can replace with real ones. */
interface PhotoStoreBackend {
  /** Base64 by `photoRef`. */
  photos?: FakeDirectory<string>;
  /** Resolves with a JPEG data URI. */
  pickImage?: PhotoStore["pickImage"];
}

export function createFakePhotoStore(
  options: DevOptions,
  generateId: () => string,
  {
    photos = createMemoryDirectory(),
    pickImage = async () => JPEG_URI_PREFIX + samplePhotos.drink,
  }: PhotoStoreBackend = {},
): PhotoStore {
  const getLibraryMode = options.defineOption("Photo library", ["picks", "canceled", "denied"]);
  const getFileMode = options.defineOption("Photo files", ["work", "writes fail"]);

  async function writeBase64(photoRef: string, base64: string): Promise<void> {
    if (getFileMode() === "writes fail") throw new Error("Simulated photo fault: writes fail");
    await photos.writeFile(photoRef, base64);
  }

  return {
    async pickImage() {
      if (getLibraryMode() === "denied") throw new Error("Simulated photo fault: denied");
      return getLibraryMode() === "canceled" ? null : pickImage();
    },
    async importImage(imageUri) {
      const photoRef = `${generateId()}.jpg`;
      await writeBase64(photoRef, imageUri.slice(JPEG_URI_PREFIX.length));
      return photoRef;
    },
    async getPhotoUri(photoRef) {
      const base64 = await photos.readFile(photoRef);
      return base64 ? JPEG_URI_PREFIX + base64 : null;
    },
    readBase64: async (photoRef) => (await photos.readFile(photoRef)) ?? null,
    writeBase64,
    listPhotos: async () =>
      (await photos.listFiles()).map(([photoRef, base64]) => ({
        photoRef,
        byteCount: (base64.length / 4) * 3,
      })),
    deletePhoto: (photoRef) => photos.deleteFile(photoRef),
  };
}
