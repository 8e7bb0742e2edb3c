import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { SharedFileType } from "../fileStore";

const SHARING_OPTIONS: Record<SharedFileType, { mimeType: string; UTI: string }> = {
  json: { mimeType: "application/json", UTI: "public.json" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
};

/**
 * Returns an unused cache path, and removes the previous export of `type`. An export outlives its
 * share sheet, because the receiving app may still be reading it.
 */
export function prepareExportPath(fileName: string, type: SharedFileType): File {
  const directory = new Directory(Paths.cache, `exports-${type}`);
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

/** Opens the share sheet. It also resolves if the user cancels. */
export function shareFile(file: File, type: SharedFileType): Promise<void> {
  return shareAsync(file.uri, SHARING_OPTIONS[type]);
}
