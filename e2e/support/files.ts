import type { FileChooser } from "@playwright/test";

import type { AppDriver } from "./AppDriver";

export const BACKUP_FIXTURE_PATH = "test/fixtures/backup-v1.json";

/** Presses the control that opens the file chooser, and answers it with `file`. */
export async function chooseFile(
  app: AppDriver,
  controlName: string,
  file: Parameters<FileChooser["setFiles"]>[0],
) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.press(controlName),
  ]);
  await fileChooser.setFiles(file);
}

/** Sends the app to the background and waits until it has written the recovery copy. */
export function writeRecoveryCopy(app: AppDriver) {
  return app.page.evaluate(async () => {
    const { fakes, services } = window.devController.environment;
    fakes.appLifecycle.setState("background");
    await services.fileStore.readDocument("recovery.json");
  });
}

export function clearStorage(app: AppDriver) {
  return app.page.evaluate(async () => {
    const { storage } = window.devController.environment.services;
    await storage.multiRemove([...(await storage.getAllKeys())]);
  });
}
