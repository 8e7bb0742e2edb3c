import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { FONT_ASSETS } from "@/constants/fontAssets";

import type { PdfRenderer } from "../pdfRenderer";
import { prepareExportPath, shareFile } from "./sharing";

export const devicePdfRenderer: PdfRenderer = {
  async loadFonts() {
    const fonts: Record<string, string> = {};
    for (const [family, moduleId] of Object.entries(FONT_ASSETS)) {
      const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
      if (localUri === null) throw new Error(`Font asset ${family} has no localUri`);
      fonts[family] = await new File(localUri).base64();
    }
    return fonts;
  },

  async renderPdf({ html, fileName, pageFormat: { width, height, margin } }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // Only iOS reads `margins`. Android takes them from the document's `@page` rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView otherwise applies the system's text size to the page.
      textZoom: 100,
    });
    const file = prepareExportPath(fileName, "pdf");
    await new File(uri).move(file);
    return { share: () => shareFile(file, "pdf") };
  },
};
