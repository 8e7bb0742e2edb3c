import { Asset } from "expo-asset";

import { FONT_ASSETS } from "@/constants/fontAssets";
import type { PdfRenderer, PdfRequest } from "@/services/pdfRenderer";

const FRAME_ID = "print-frame";

async function fetchBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

function openPrintDialog({ html, fileName }: PdfRequest): void {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: FRAME_ID,
    title: fileName,
    srcdoc: html,
  });
  frame.style.cssText = "position: fixed; visibility: hidden";
  frame.addEventListener("load", async () => {
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** Adds real fonts to `fakeRenderer`, and the browser's print dialog instead of the share sheet. */
export function createBrowserPdfRenderer(fakeRenderer: PdfRenderer): PdfRenderer {
  return {
    async loadFonts() {
      const fonts: Record<string, string> = {};
      for (const [family, moduleId] of Object.entries(FONT_ASSETS)) {
        fonts[family] = await fetchBase64(Asset.fromModule(moduleId).uri);
      }
      return fonts;
    },
    async renderPdf(request) {
      await fakeRenderer.renderPdf(request);
      return { share: async () => openPrintDialog(request) };
    },
  };
}
