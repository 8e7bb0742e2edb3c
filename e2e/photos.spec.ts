import { buildId, buildList, LIST_ID } from "@test/builders";

import type { AppDriver } from "./support/AppDriver";
import { BACKUP_FIXTURE_PATH, chooseFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import samplePhotos from "../dev/samples/photos.json";

function getThumbnail(app: AppDriver, photoNumber: number) {
  return app.getControl(`View photo ${photoNumber}`).locator("img");
}

test("acceptance 11: after Plus ends, two photos stay visible and adding one prompts an upgrade", async ({
  app,
}) => {
  await app.launch({ journal: { lists: [buildList()] }, options: { Plus: "active" } });
  await app.press(
    "Add entry to Pocket money",
    "5",
    "Add a photo",
    "Use the camera",
    "Take photo",
    "Add a photo",
  );
  await chooseFile(app, "Choose from my photos", {
    name: "drink.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from(samplePhotos.drink, "base64"),
  });
  await getThumbnail(app, 2).waitFor();
  await app.press("Save purchase");
  await app.expectText("Purchase saved");

  await app.setOption("Plus", "ended");
  await app.restart();
  await app.press(/^Pocket money,/, /2 photos$/);

  await expect(getThumbnail(app, 1)).toHaveJSProperty("naturalWidth", 360);
  await expect(getThumbnail(app, 2)).toHaveJSProperty("naturalWidth", 480);
  await app.press("View photo 2");
  await expect(app.page.getByRole("dialog").locator("img").nth(1)).toBeInViewport({ ratio: 1 });
  await expect(app.page.getByRole("dialog").locator("img").nth(1)).toBeVisible();
  await app.press("Close", "Add a photo");
  await expect(app.getControl("See Plus")).toBeVisible();
});

test("a backup restored on an empty device brings its photos back without Plus", async ({
  app,
}) => {
  await app.launch();

  await chooseFile(app, "Restore a backup", BACKUP_FIXTURE_PATH);
  await app.press("Restore");
  await app.getControl(/^Pocket money,/).waitFor();
  await app.navigate("EntryEditor", { listId: LIST_ID, entryId: buildId(1001) });

  await expect(getThumbnail(app, 2)).toHaveJSProperty("naturalWidth", 48);
  await app.press("Add a photo");
  await expect(app.getControl("See Plus")).toBeVisible();
});
