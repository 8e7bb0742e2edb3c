import { buildList, buildPurchase } from "@test/builders";
import { buildReport } from "@test/reports";

import { loadStoryPhotos } from "./storyPhotos";

const { report } = buildReport({
  entries: [buildPurchase({ photoRefs: ["old.jpg"] }), buildPurchase({ photoRefs: ["new.jpg"] })],
});

it("keeps the cover and the newest photos within the size limit", async () => {
  const list = buildList({ coverType: "photo", coverRef: "cover.jpg" });

  const photos = await loadStoryPhotos(list, report, async () => "A".repeat(4_000_000));

  expect([...photos.keys()]).toEqual(["cover.jpg", "new.jpg"]);
});

it("continues after a missing file", async () => {
  const photos = await loadStoryPhotos(buildList(), report, async (photoRef) =>
    photoRef === "old.jpg" ? "/9j/" : null,
  );

  expect([...photos]).toEqual([["old.jpg", "/9j/"]]);
});
