import type { PdfRenderer, PdfRequest } from "@/services/pdfRenderer";

import type { DevOptions } from "../DevOptions";

export interface FakePdfRenderer extends PdfRenderer {
  sharedPdfs: PdfRequest[];
}

const SLOW_RENDER_MS = 5000;

export function createFakePdfRenderer(options: DevOptions): FakePdfRenderer {
  const getMode = options.defineOption("PDF", ["works", "slow", "fails"]);
  const sharedPdfs: PdfRequest[] = [];

  return {
    sharedPdfs,
    loadFonts: async () => ({}),
    async renderPdf(request) {
      if (getMode() === "fails") throw new Error("Simulated PDF fault");
      if (getMode() === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_RENDER_MS));
      return { share: async () => void sharedPdfs.push(request) };
    },
  };
}
