import { buildList } from "@test/builders";
import { createSeededStorage } from "@test/stores";

import { getJournalStore, retryJournalLoad } from "./storeRegistry";

it("loads the journal despite one failed read", async () => {
  const storage = await createSeededStorage({ lists: [buildList()] });
  storage.injectReadFault(0);

  expect((await getJournalStore(storage)).getLoadStatus()).toBe("loaded");
});

it("loads the journal on a retry after storage appeared empty", async () => {
  const storage = await createSeededStorage({ lists: [buildList()] });
  jest.spyOn(storage, "getAllKeys").mockResolvedValueOnce([]);
  await getJournalStore(storage);

  expect((await retryJournalLoad(storage)).getLoadStatus()).toBe("loaded");
});
