import type { Journal } from "./schemas/journal";

/** Returns the photos that the journal's covers and entries refer to. */
export function getPhotoRefs({ lists, entries }: Journal): Set<string> {
  return new Set([
    ...lists.filter((list) => list.coverType === "photo").map((list) => list.coverRef),
    ...entries.flatMap((entry) => entry.photoRefs),
  ]);
}
