import type { FileStore, PickedFile, SharedFileType } from "@/services/fileStore";

import type { DevOptions } from "../DevOptions";
import { createMemoryDirectory, type FakeDirectory } from "./directory";

export interface SharedFile {
  fileName: string;
  type: SharedFileType;
  text: string;
}

export interface FakeFileStore extends FileStore {
  sharedFiles: SharedFile[];
  /** What the picker returns. Null cancels it. */
  pickedFile: PickedFile | null;
}

/** The parts that a platform can replace with real ones. */
interface FileStoreBackend {
  documents?: FakeDirectory<{ text: string }>;
  shareFile?: (file: SharedFile) => void;
  pickFile?: FileStore["pickFile"];
}

export function createPickedFile(text: string): PickedFile {
  return { byteCount: new TextEncoder().encode(text).length, readText: async () => text };
}

export function createFakeFileStore(
  options: DevOptions,
  { documents = createMemoryDirectory(), shareFile, pickFile }: FileStoreBackend = {},
): FakeFileStore {
  const getMode = options.defineOption("Files", ["work", "writes fail", "reads fail"]);

  function failInMode(mode: ReturnType<typeof getMode>): void {
    if (getMode() === mode) throw new Error(`Simulated file fault: ${mode}`);
  }

  const fileStore: FakeFileStore = {
    sharedFiles: [],
    pickedFile: null,
    async readDocument(fileName) {
      const storedDocument = await documents.readFile(fileName);
      if (!storedDocument) return null;
      failInMode("reads fail");
      return storedDocument.text;
    },
    async writeDocument(fileName, text) {
      failInMode("writes fail");
      await documents.writeFile(fileName, { text });
    },
    deleteDocument: (fileName) => documents.deleteFile(fileName),
    async renameDocument(fileName, newFileName) {
      const storedDocument = await documents.readFile(fileName);
      if (!storedDocument) return;
      await documents.writeFile(newFileName, storedDocument);
      await documents.deleteFile(fileName);
    },
    listDocuments: async () => (await documents.listFiles()).map(([fileName]) => fileName),
    async createExportFile(fileName, type) {
      const file = { fileName, type, text: "" };
      return {
        async appendText(text) {
          failInMode("writes fail");
          file.text += text;
        },
        async share() {
          if (shareFile) shareFile(file);
          else fileStore.sharedFiles.push(file);
        },
      };
    },
    async pickFile() {
      failInMode("reads fail");
      return pickFile ? pickFile() : fileStore.pickedFile;
    },
  };
  return fileStore;
}
