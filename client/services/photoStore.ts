/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_DIMENSION = 1280;
export const JPEG_QUALITY = 0.7;

interface StoredPhoto {
  photoRef: string;
  byteCount: number;
}

/** JPEG files in the app's private directory. A `photoRef` is a file name, and its bytes never change. */
export interface PhotoStore {
  /** Opens the photo library. Resolves with a temporary URI, or null if the user cancels. */
  pickImage(): Promise<string | null>;
  /** Stores a downscaled copy of the image and resolves with its `photoRef`. */
  importImage(imageUri: string): Promise<string>;
  /** Resolves with null if the file is missing. */
  getPhotoUri(photoRef: string): Promise<string | null>;
  /** Resolves with null if the file is missing. */
  readBase64(photoRef: string): Promise<string | null>;
  /** An interruption leaves no partial file under `photoRef`. */
  writeBase64(photoRef: string, base64: string): Promise<void>;
  listPhotos(): Promise<StoredPhoto[]>;
  deletePhoto(photoRef: string): Promise<void>;
}
