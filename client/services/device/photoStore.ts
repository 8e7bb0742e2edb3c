import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { JPEG_QUALITY, MAX_PHOTO_DIMENSION, type PhotoStore } from "../photoStore";

/** Resolved on each use, because the iOS container path changes when the app is updated. */
function getPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, "photos");
  directory.create({ idempotent: true });
  return directory;
}

function getPhotoFile(photoRef: string): File {
  return new File(getPhotoDirectory(), photoRef);
}

/** Resolves with a JPEG in the cache. Encoding it again also drops the EXIF location. */
async function downscaleImage(imageUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(imageUri);
  const original = await context.renderAsync();
  const longerSide = original.width >= original.height ? "width" : "height";
  context.resize({ [longerSide]: Math.min(original[longerSide], MAX_PHOTO_DIMENSION) });

  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, resized].forEach((sharedObject) => sharedObject.release());
  return new File(uri);
}

export const devicePhotoStore: PhotoStore = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    return assets ? assets[0].uri : null;
  },

  async importImage(imageUri) {
    const photoRef = `${randomUUID()}.jpg`;
    const cachedFile = await downscaleImage(imageUri);
    await cachedFile.move(getPhotoFile(photoRef));
    return photoRef;
  },

  async getPhotoUri(photoRef) {
    const file = getPhotoFile(photoRef);
    return file.exists ? file.uri : null;
  },

  async readBase64(photoRef) {
    const file = getPhotoFile(photoRef);
    return file.exists ? file.base64() : null;
  },

  async writeBase64(photoRef, base64) {
    const stagedFile = getPhotoFile(`${photoRef}.staged`);
    stagedFile.write(base64, { encoding: "base64" });
    await stagedFile.move(getPhotoFile(photoRef));
  },

  listPhotos: async () =>
    getPhotoDirectory()
      .list()
      .map(({ name, size }) => ({ photoRef: name, byteCount: size ?? 0 })),

  deletePhoto: async (photoRef) => getPhotoFile(photoRef).delete(),
};
