import { getListedPhotoRefs } from "./storyContent";
import type { SpendingReport } from "../reports/spendingReport";
import type { MoneyList } from "../schemas/list";

/** With the fonts, and encoded once more, this stays under the 20 MB that Android's WebView loads. */
const MAX_BASE64_LENGTH = 10_000_000;

/** Reads the cover photo, then the entries' photos from the newest, until the size limit is reached. */
export async function loadStoryPhotos(
  list: MoneyList,
  report: SpendingReport,
  readBase64: (photoRef: string) => Promise<string | null>,
): Promise<Map<string, string>> {
  const coverRefs = list.coverType === "photo" ? [list.coverRef] : [];
  const photos = new Map<string, string>();
  let totalLength = 0;
  for (const photoRef of [...coverRefs, ...getListedPhotoRefs(report).reverse()]) {
    const base64 = await readBase64(photoRef);
    if (base64 === null) continue;
    totalLength += base64.length;
    if (totalLength > MAX_BASE64_LENGTH) break;
    photos.set(photoRef, base64);
  }
  return photos;
}
