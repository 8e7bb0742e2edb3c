/** Unvalidated collections, keyed by name, as stored in a journal or a backup. */
export type VersionedData = Record<string, unknown>;

/** Converts data of one schema version to the next. It must not mutate its argument. */
export type Migration = (data: VersionedData) => VersionedData;

/** Append only: the element at index N converts version N + 1 to version N + 2. */
export const MIGRATIONS: readonly Migration[] = [];

export class NewerVersionError extends Error {}

export function getSchemaVersion(migrations: readonly Migration[] = MIGRATIONS): number {
  return migrations.length + 1;
}

export function migrateData(
  data: VersionedData,
  version: number,
  migrations: readonly Migration[] = MIGRATIONS,
): VersionedData {
  return migrations
    .slice(version - 1)
    .reduce((migratedData, migrate) => migrate(migratedData), data);
}
