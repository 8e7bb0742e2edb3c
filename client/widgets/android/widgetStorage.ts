import type { KeyValueStorage } from "@/services/keyValueStorage";

import { widgetSnapshotSchema, type WidgetSnapshot } from "../snapshotSchema";

/** List ids by widget id. */
export type WidgetBindings = ReadonlyMap<number, string>;

const SNAPSHOT_KEY = "tuckjar:widgetSnapshot";
/** Each widget has its own row, so concurrent tasks cannot overwrite each other's binding. */
const BINDING_KEY_PREFIX = "tuckjar:widgetConfig:";
/** Replaces the id of a deleted list, which distinguishes its widget from an unconfigured one. */
const TOMBSTONE = "removed";

export async function readBindings(storage: KeyValueStorage): Promise<WidgetBindings> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(BINDING_KEY_PREFIX));
  const bindings = new Map<number, string>();
  for (const key of keys) {
    const listId = await storage.getItem(key);
    if (listId !== null) bindings.set(Number(key.slice(BINDING_KEY_PREFIX.length)), listId);
  }
  return bindings;
}

export function writeBinding(
  storage: KeyValueStorage,
  widgetId: number,
  listId: string,
): Promise<void> {
  return storage.setItem(BINDING_KEY_PREFIX + widgetId, listId);
}

export function removeBinding(storage: KeyValueStorage, widgetId: number): Promise<void> {
  return storage.multiRemove([BINDING_KEY_PREFIX + widgetId]);
}

/** Resolves with null if the snapshot is missing, unreadable or from another app version. */
export async function readSnapshot(storage: KeyValueStorage): Promise<WidgetSnapshot | null> {
  try {
    const json = await storage.getItem(SNAPSHOT_KEY);
    return json === null ? null : widgetSnapshotSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Also deletes every binding to a list that `snapshot` does not contain. */
export async function writeSnapshot(
  storage: KeyValueStorage,
  snapshot: WidgetSnapshot,
): Promise<void> {
  await storage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));

  const validValues = new Set([TOMBSTONE, ...snapshot.lists.map(({ id }) => id)]);
  for (const [widgetId, listId] of await readBindings(storage)) {
    if (!validValues.has(listId)) await writeBinding(storage, widgetId, TOMBSTONE);
  }
}
