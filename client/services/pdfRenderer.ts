import type { PageFormat } from "@/domain/story/pageFormat";

export interface PdfRequest {
  /** Must be self-contained: iOS loads no local file while printing. */
  html: string;
  fileName: string;
  pageFormat: PageFormat;
}

export interface PdfFile {
  /** Opens the share sheet. It also resolves if the user cancels. */
  share(): Promise<void>;
}

export interface PdfRenderer {
  /** Resolves with the app's TrueType fonts in base64, by font family. */
  loadFonts(): Promise<Record<string, string>>;
  renderPdf(request: PdfRequest): Promise<PdfFile>;
}
