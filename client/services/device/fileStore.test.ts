import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deviceFileStore } from "./fileStore";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function pickContent(content: string | Uint8Array) {
  const file = new File(Paths.cache, "picked.json");
  file.write(content);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: file.name, lastModified: 0 }],
  });
  return deviceFileStore.pickFile();
}

afterEach(() => Promise.all(["a.json", "b.json"].map(deviceFileStore.deleteDocument)));

it("reports a missing document as null", async () => {
  expect(await deviceFileStore.readDocument("a.json")).toBeNull();
});

it("replaces a document", async () => {
  await deviceFileStore.writeDocument("a.json", "first");
  await deviceFileStore.writeDocument("a.json", "second");

  expect(await deviceFileStore.readDocument("a.json")).toBe("second");
});

it("reads the previous text after an interrupted write", async () => {
  await deviceFileStore.writeDocument("a.json", "first");
  new File(Paths.document, "a.json.staged").write("sec");

  expect(await deviceFileStore.readDocument("a.json")).toBe("first");
});

it("reads the new text after an interrupted move", async () => {
  new File(Paths.document, "a.json.staged").write("second");

  expect(await deviceFileStore.readDocument("a.json")).toBe("second");
});

it("lists each document once, whether or not its last write finished", async () => {
  await deviceFileStore.writeDocument("a.json", "first");
  new File(Paths.document, "a.json.staged").write("sec");
  new File(Paths.document, "b.json.staged").write("third");

  expect((await deviceFileStore.listDocuments()).sort()).toEqual(["a.json", "b.json"]);
});

it("renames a document without leaving its interrupted write", async () => {
  await deviceFileStore.writeDocument("a.json", "first");
  new File(Paths.document, "a.json.staged").write("sec");

  await deviceFileStore.renameDocument("a.json", "b.json");

  expect(await deviceFileStore.listDocuments()).toEqual(["b.json"]);
  expect(await deviceFileStore.readDocument("b.json")).toBe("first");
});

it("shares the appended text with its MIME type", async () => {
  const file = await deviceFileStore.createExportFile("list.csv", "csv");
  await file.appendText("a,");
  await file.appendText("b");
  await file.share();

  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(await new File(uri).text()).toBe("a,b");
  expect(options?.mimeType).toBe("text/csv");
});

it("removes the previous export", async () => {
  await deviceFileStore.createExportFile("first.json", "json");
  await deviceFileStore.createExportFile("second.json", "json");

  expect(new File(Paths.cache, "exports-json", "first.json").exists).toBe(false);
});

it("resolves with null when the picker is canceled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFileStore.pickFile()).toBeNull();
});

it("reads a picked file whose last character spans two chunks", async () => {
  const file = await pickContent(`${"a".repeat(3_999_999)}é`);

  expect(file?.byteCount).toBe(4_000_001);
  expect((await file?.readText())?.slice(-2)).toBe("aé");
});

it("rejects a picked file that is not UTF-8", async () => {
  const file = await pickContent(Uint8Array.of(0x63, 0xe9, 0x22));

  await expect(file?.readText()).rejects.toMatchObject({ name: "TypeError" });
});
