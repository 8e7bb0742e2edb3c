import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";

import type { FileStore } from "../fileStore";
import { prepareExportPath, shareFile } from "./sharing";

const READ_CHUNK_BYTES = 4_000_000;
const STAGED_SUFFIX = ".staged";

function getDocumentPaths(fileName: string): { file: File; stagedFile: File } {
  return {
    file: new File(Paths.document, fileName),
    stagedFile: new File(Paths.document, fileName + STAGED_SUFFIX),
  };
}

/** An overwriting move deletes its destination first, so an interruption can leave only the source. */
function findDocument(fileName: string): File | undefined {
  const { file, stagedFile } = getDocumentPaths(fileName);
  return [file, stagedFile].find(({ exists }) => exists);
}

/** `File.text` and `File.bytes` hold several copies of a file in Android's small Java heap. */
function readBytesInChunks(file: File): Uint8Array {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
      bytes.set(handle.readBytes(Math.min(READ_CHUNK_BYTES, bytes.length - offset)), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

export const deviceFileStore: FileStore = {
  readDocument: async (fileName) => findDocument(fileName)?.text() ?? null,

  async writeDocument(fileName, text) {
    const { file, stagedFile } = getDocumentPaths(fileName);
    stagedFile.write(text);
    // Synchronous, so that writes cannot overlap or be suspended with the app between the steps.
    stagedFile.moveSync(file, { overwrite: true });
  },

  async deleteDocument(fileName) {
    const { file, stagedFile } = getDocumentPaths(fileName);
    if (stagedFile.exists) stagedFile.delete();
    if (file.exists) file.delete();
  },

  async renameDocument(fileName, newFileName) {
    findDocument(fileName)?.moveSync(getDocumentPaths(newFileName).file);
    await deviceFileStore.deleteDocument(fileName);
  },

  async listDocuments() {
    const files = Paths.document.list().filter((item) => item instanceof File);
    return [...new Set(files.map(({ name }) => name.replace(STAGED_SUFFIX, "")))];
  },

  async createExportFile(fileName, type) {
    const file = prepareExportPath(fileName, type);
    file.create();
    return {
      appendText: async (text) => file.write(text, { append: true }),
      share: () => shareFile(file, type),
    };
  },

  async pickFile() {
    // Android labels some JSON files as application/octet-stream, so the type is not restricted.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets) return null;

    const file = new File(assets[0].uri);
    return {
      byteCount: file.size,
      readText: async () =>
        new TextDecoder("utf-8", { fatal: true }).decode(readBytesInChunks(file)),
    };
  },
};
