import { printToFileAsync } from "expo-print";

import { devicePdfRenderer } from "./pdfRenderer";
import { shareFile } from "./sharing";

const mockMove = jest.fn();

jest.mock("@/constants/fontAssets", () => ({ FONT_ASSETS: { Inter_400Regular: 7 } }));
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: (moduleId: number) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/${moduleId}.ttf` }),
    }),
  },
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri: string) => ({
    base64: async () => `base64 of ${uri}`,
    move: async (destination: { uri: string }) => mockMove(uri, destination.uri),
  })),
}));
jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/Print/1.pdf", numberOfPages: 2 })),
}));
jest.mock("./sharing", () => ({
  prepareExportPath: (fileName: string) => ({ uri: `file:///cache/exports/${fileName}` }),
  shareFile: jest.fn(),
}));

const REQUEST = {
  html: "<p>Story</p>",
  fileName: "story.pdf",
  pageFormat: { width: 595, height: 842, margin: 40 },
};

beforeEach(() => jest.clearAllMocks());

it("reads each font from its local file", async () => {
  expect(await devicePdfRenderer.loadFonts()).toEqual({
    Inter_400Regular: "base64 of file:///cache/7.ttf",
  });
});

it("prints with the page size, the margins and a fixed text zoom", async () => {
  await devicePdfRenderer.renderPdf(REQUEST);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p>Story</p>",
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
  });
});

it("moves the printed file to fileName", async () => {
  await devicePdfRenderer.renderPdf(REQUEST);

  expect(mockMove).toHaveBeenCalledWith(
    "file:///cache/Print/1.pdf",
    "file:///cache/exports/story.pdf",
  );
});

it("opens the share sheet only when share is called", async () => {
  const pdfFile = await devicePdfRenderer.renderPdf(REQUEST);
  expect(shareFile).not.toHaveBeenCalled();

  await pdfFile.share();

  expect(shareFile).toHaveBeenCalledWith({ uri: "file:///cache/exports/story.pdf" }, "pdf");
});
