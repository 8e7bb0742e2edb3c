import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { openJournalStore } from "@/store/journalStore";

import { MockStorage } from "./MockStorage";
import { DevOptions } from "../dev/DevOptions";
import { createFakeClock } from "../dev/fakes/clock";
import { createFakeFileStore } from "../dev/fakes/fileStore";
import { createFakePhotoStore } from "../dev/fakes/photoStore";

export { createPickedFile } from "../dev/fakes/fileStore";

/** The first bytes of a JPEG file. */
export const JPEG_BASE64 = "/9j/4AAQ";

export function readFixture(fileName: "backup-v1.json" | "storage-v1.json") {
  return readFileSync(join(__dirname, "fixtures", fileName), "utf8");
}

/** Opens `storage` beside empty file stores, at noon on 14 January 2027. */
export async function createBackupContext(storage = new MockStorage()) {
  const options = new DevOptions();
  const clock = createFakeClock(options);
  clock.setNow(new Date(2027, 0, 14, 12));
  return {
    options,
    storage,
    clock,
    store: await openJournalStore(storage),
    fileStore: createFakeFileStore(options),
    photoStore: createFakePhotoStore(options, randomUUID),
  };
}
