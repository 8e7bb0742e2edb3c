import { buildList, buildPurchase, LIST_ID } from "@test/builders";

import samplePhotos from "../../dev/samples/photos.json";
import type { AppDriver } from "../support/AppDriver";
import { defineScene } from "../support/scenes";

const date = "2027-01-13";
const journal = {
  lists: [buildList({ coverType: "photo", coverRef: "drink.jpg" })],
  entries: [
    buildPurchase({
      date,
      note: "Bubble tea",
      amountMinor: 320,
      part: "fun",
      photoRefs: ["drink.jpg", "receipt.jpg"],
    }),
    buildPurchase({ date, note: "Notebook", photoRefs: ["missing.jpg", "receipt.jpg"] }),
  ],
};

/** Starts on List detail, with the sample photos stored. */
function definePhotoScene(
  name: string,
  options: Record<string, string>,
  arrangeScene?: (app: AppDriver) => Promise<unknown>,
) {
  defineScene(name, { journal, options: { Plus: "active", ...options } }, async (app) => {
    await app.page.evaluate(async (photos) => {
      for (const [photoName, base64] of Object.entries(photos))
        await window.devController.environment.services.photoStore.writeBase64(
          `${photoName}.jpg`,
          base64,
        );
    }, samplePhotos);
    await app.press(/^Pocket money,/);
    await arrangeScene?.(app);
  });
}

const openCamera = (app: AppDriver) => app.press(/^Bubble tea/, "Add a photo", "Use the camera");

definePhotoScene("photo-list", {});
definePhotoScene("photo-cover-picker", {}, (app) =>
  app.navigate("ListEditor", { listId: LIST_ID }),
);
definePhotoScene("photo-new-entry", {}, (app) =>
  app.press("Add entry", "4", "Add a photo", "Use the camera", "Take photo"),
);
definePhotoScene("photo-source", {}, (app) => app.press(/^Bubble tea/, "Add a photo"));
definePhotoScene("photo-viewer", {}, (app) => app.press(/^Bubble tea/, "View photo 2"));
definePhotoScene("photo-missing", {}, (app) => app.press(/^Notebook/, "View photo 1"));
definePhotoScene("photo-plus-locked", { Plus: "free" }, (app) =>
  app.press("Add entry", "Add a photo"),
);
definePhotoScene("photo-plus-ended", { Plus: "ended" }, (app) =>
  app.press(/^Bubble tea/, "Add a photo"),
);
definePhotoScene("photo-camera", {}, openCamera);
definePhotoScene("photo-camera-denied", { Camera: "denied" }, openCamera);
definePhotoScene("photo-camera-unavailable", { Camera: "unavailable" }, openCamera);
