import { randomUUID } from "expo-crypto";
import { createStore, del, entries, get, set } from "idb-keyval";

import type { FileStore } from "@/services/fileStore";
import { JPEG_QUALITY, MAX_PHOTO_DIMENSION, type PhotoStore } from "@/services/photoStore";

import type { DevOptions } from "../DevOptions";
import type { FakeDirectory } from "../fakes/directory";
import { createFakeFileStore, type SharedFile } from "../fakes/fileStore";
import { createFakePhotoStore } from "../fakes/photoStore";

function createIndexedDbDirectory<T>(databaseName: string): FakeDirectory<T> {
  const store = createStore(databaseName, "files");
  return {
    readFile: (name) => get<T>(name, store),
    writeFile: (name, content) => set(name, content, store),
    deleteFile: (name) => del(name, store),
    listFiles: () => entries<string, T>(store),
  };
}

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.addEventListener("change", () => resolve(input.files?.item(0) ?? null));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

function downloadFile({ fileName, text }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([text]));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

async function toDownscaledDataUri(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(MAX_PHOTO_DIMENSION / Math.max(bitmap.width, bitmap.height), 1);
  const canvas = Object.assign(document.createElement("canvas"), {
    width: Math.ceil(bitmap.width * scale),
    height: Math.ceil(bitmap.height * scale),
  });
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/jpeg", JPEG_QUALITY);
}

export function createBrowserFileStore(options: DevOptions): FileStore {
  return createFakeFileStore(options, {
    documents: createIndexedDbDirectory("tuckjar-documents"),
    shareFile: downloadFile,
    async pickFile() {
      const file = await chooseFile("");
      return (
        file && {
          byteCount: file.size,
          readText: async () =>
            new TextDecoder("utf-8", { fatal: true }).decode(await file.arrayBuffer()),
        }
      );
    },
  });
}

export function createBrowserPhotoStore(options: DevOptions): PhotoStore {
  return createFakePhotoStore(options, randomUUID, {
    photos: createIndexedDbDirectory("tuckjar-photos"),
    async pickImage() {
      const file = await chooseFile("image/*");
      return file && toDownscaledDataUri(file);
    },
  });
}
