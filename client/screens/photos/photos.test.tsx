import { JPEG_BASE64 } from "@test/backups";
import { buildList, buildPurchase, LIST_ID } from "@test/builders";
import { expectNoText, expectText, fillField, getControl, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";

import samplePhotos from "../../../dev/samples/photos.json";

async function renderEntry(photoRefs: string[], options: Record<string, string> = {}) {
  const entry = buildPurchase({ photoRefs });
  const app = await renderApp({
    journal: { lists: [buildList()], entries: [entry] },
    options: { Plus: "active", ...options },
    route: ["EntryEditor", { listId: LIST_ID, entryId: entry.id }],
    prepareServices: ({ photoStore }) =>
      photoRefs.includes("a.jpg") && photoStore.writeBase64("a.jpg", JPEG_BASE64),
  });
  async function saveEntry() {
    await press("Save purchase");
    return (await app.readJournal()).entries[0];
  }
  return { ...app, saveEntry };
}

it.each([
  [["Use the camera", "Take photo"], samplePhotos.receipt],
  [["Choose from my photos"], samplePhotos.drink],
])("saves a photo through %j", async (labels, expected) => {
  const app = await renderEntry([]);

  await press("Add a photo", ...labels);
  const { photoRefs } = await app.saveEntry();

  expect(await app.services.photoStore.readBase64(photoRefs[0])).toBe(expected);
});

it.each([
  ["Camera", "Use the camera"],
  ["Photo library", "Choose from my photos"],
])("links to the system settings when %s is denied", async (optionName, label) => {
  const app = await renderEntry([], { [optionName]: "denied" });

  await press("Add a photo", label, "Open settings");

  expect(app.services.linkOpener.openedUrls).toEqual(["app-settings:"]);
});

it.each([
  [{ Camera: "unavailable" }, ["Use the camera"], /^The camera didn’t start/],
  [{ Camera: "capture fails" }, ["Use the camera", "Take photo"], /^That one didn’t come out/],
  [{ "Photo files": "writes fail" }, ["Choose from my photos"], /^That photo didn’t save/],
])("explains the outcome %j", async (options, labels, expected) => {
  await renderEntry([], options);

  await press("Add a photo", ...labels);

  expectText(expected);
});

it("adds nothing when the library is canceled", async () => {
  const app = await renderEntry([], { "Photo library": "canceled" });

  await press("Add a photo", "Choose from my photos");

  expect((await app.saveEntry()).photoRefs).toEqual([]);
});

it("refuses a fourth photo", async () => {
  await renderEntry(["a.jpg", "b.jpg", "c.jpg"]);

  await press("Add a photo");

  expectText(/^An entry holds 3 photos/);
  expectNoText("Use the camera");
});

it("shows a placeholder for a missing file", async () => {
  await renderEntry(["missing.jpg"]);

  await press("View photo 1");

  expectText("This photo is missing.");
});

it("warns that a note keeps no photos", async () => {
  await renderEntry(["a.jpg"]);

  await press("Note");

  expectText("Saving this as a note removes its photos.");
});

it("keeps the photo of a deleted entry for its undo", async () => {
  const app = await renderEntry(["a.jpg"]);
  await press("Delete entry", "Delete");

  await app.setLifecycleState("background");
  await app.setLifecycleState("active");

  expect(await app.services.photoStore.readBase64("a.jpg")).toBe(JPEG_BASE64);
});

it("saves a photo as a list's cover", async () => {
  const app = await renderApp({
    journal: { lists: [buildList()] },
    options: { Plus: "active" },
    route: ["ListEditor", { listId: LIST_ID }],
  });

  await press("Add a cover photo", "Choose from my photos", "Save list");

  expect((await app.readJournal()).lists).toMatchObject([
    { coverType: "photo", coverRef: expect.stringMatching(/\.jpg$/) },
  ]);
});

it("shows the photos of an archived list's entry", async () => {
  const lists = [buildList({ archived: true, archivedDate: "2027-01-06" })];
  const entries = [buildPurchase({ photoRefs: ["a.jpg", "b.jpg"] })];
  await renderApp({ journal: { lists, entries }, route: ["ListDetail", { listId: LIST_ID }] });

  await press(/2 photos$/);

  expectText("Photo 1 of 2");
});

describe("after Plus has ended", () => {
  it("keeps the photos of an edited entry", async () => {
    const app = await renderEntry(["a.jpg"], { Plus: "ended" });

    await fillField("Note", "Tea");

    expect(await app.saveEntry()).toMatchObject({ note: "Tea", photoRefs: ["a.jpg"] });
  });

  it("removes a photo", async () => {
    const app = await renderEntry(["a.jpg", "b.jpg"], { Plus: "ended" });

    await press("View photo 2", "Remove photo", "Remove");

    expect((await app.saveEntry()).photoRefs).toEqual(["a.jpg"]);
  });

  it("offers Plus instead of adding a photo", async () => {
    await renderEntry(["a.jpg"], { Plus: "ended" });

    await press("Add a photo");

    expect(getControl("See Plus")).toBeOnTheScreen();
  });
});
