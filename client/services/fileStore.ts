export type SharedFileType = "json" | "csv" | "pdf";

/** A temporary file that is written in parts, so that a large backup is never in memory at once. */
export interface ExportFile {
  appendText(text: string): Promise<void>;
  /** Opens the share sheet. It also resolves if the user cancels. */
  share(): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  /** Rejects unless the file is UTF-8. */
  readText(): Promise<string>;
}

/** A document is a text file in the app's private directory. */
export interface FileStore {
  /** Resolves with null if the document does not exist. */
  readDocument(fileName: string): Promise<string | null>;
  /** An interruption leaves either the previous text or the new text. */
  writeDocument(fileName: string, text: string): Promise<void>;
  /** Does nothing if the document does not exist. */
  deleteDocument(fileName: string): Promise<void>;
  /** Neither reads the document nor needs free space. Does nothing if it does not exist. */
  renameDocument(fileName: string, newFileName: string): Promise<void>;
  listDocuments(): Promise<string[]>;
  createExportFile(fileName: string, type: SharedFileType): Promise<ExportFile>;
  /** Opens the system's file picker. Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
