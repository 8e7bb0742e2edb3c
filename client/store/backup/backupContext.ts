import type { SchemaVersioning } from "@/domain/backup/backupParser";
import type { Clock } from "@/services/clock";
import type { FileStore } from "@/services/fileStore";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import type { PhotoStore } from "@/services/photoStore";

import type { JournalStore } from "../journalStore";
import { getSchemaVersion, migrateData } from "../persistence/migrations";

/** What an operation that spans the journal and its files depends on. */
export interface BackupContext {
  store: JournalStore;
  storage: KeyValueStorage;
  clock: Clock;
  fileStore: FileStore;
  photoStore: PhotoStore;
}

export const SCHEMA_VERSIONING: SchemaVersioning = {
  schemaVersion: getSchemaVersion(),
  migrateData,
};
