import { addDays } from "@/domain/dates";
import { pickSettings } from "@/domain/listSettings";
import { buildJournal, buildList, buildPurchase, LIST_ID } from "@test/builders";
import { MockStorage } from "@test/MockStorage";
import { createSeededStorage, readStoredJournal } from "@test/stores";

import { journalReplaced, listDeleted } from "./actions";
import { commitActions, openJournalStore } from "./journalStore";
import { INDEX_KEY } from "./persistence/rowFormat";
import { selectListEntries } from "./selectors";
import { entrySaved } from "./slices/entries";
import { listSaved } from "./slices/lists";

const purchase = buildPurchase();
const smallJournal = { lists: [buildList()], entries: [purchase] };

function buildEntries(entryCount: number, dayCount: number) {
  return Array.from({ length: entryCount }, (_, index) =>
    buildPurchase({
      note: "Bubble tea",
      date: addDays("2027-01-04", Math.floor((index * dayCount) / entryCount)),
    }),
  );
}

function findEntryRow(storage: MockStorage) {
  return [...storage.rows].find(([, value]) => value.includes(purchase.id))!;
}

function editEntryRow(storage: MockStorage, searchText: string, replacement: string) {
  const [key, value] = findEntryRow(storage);
  storage.rows.set(key, value.replace(searchText, replacement));
}

describe("loading", () => {
  it("writes nothing to empty storage", async () => {
    const storage = new MockStorage();

    const store = await openJournalStore(storage);

    expect(store.getLoadStatus()).toBe("empty");
    expect(storage.rows.size).toBe(0);
  });

  it("restores 10,000 entries within Android's limits", async () => {
    const entries = buildEntries(10_000, 3650);
    const storage = await createSeededStorage(
      { lists: [buildList()], entries },
      { platform: "android" },
    );

    expect((await readStoredJournal(storage)).entries).toEqual(entries);
  });

  it("restores a single record that exceeds Android's row limit", async () => {
    const settingsHistory = Array.from({ length: 12_000 }, (_, index) => ({
      ...pickSettings(buildList()),
      endDate: addDays("2027-01-04", index),
    }));
    const storage = await createSeededStorage({ lists: [buildList({ settingsHistory })] });

    expect((await readStoredJournal(storage)).lists[0].settingsHistory).toHaveLength(12_000);
  });

  it("waits for a read that takes longer than redux-persist's default timeout", async () => {
    const storage = await createSeededStorage(smallJournal);
    const keys = await storage.getAllKeys();
    jest.useFakeTimers();
    storage.getAllKeys = () => new Promise((resolve) => setTimeout(resolve, 20_000, keys));

    const pendingStore = openJournalStore(storage);
    await jest.advanceTimersByTimeAsync(20_000);
    jest.useRealTimers();

    expect(selectListEntries((await pendingStore).getState(), LIST_ID)).toEqual([purchase]);
  });
});

describe.each<[string, (storage: MockStorage) => void, string]>([
  ["an error listing the keys", (storage) => storage.injectReadFault(0), "unreadable"],
  ["an error reading the index", (storage) => storage.injectReadFault(1), "unreadable"],
  ["an error reading the rows", (storage) => storage.injectReadFault(2), "unreadable"],
  ["a missing index", (storage) => storage.rows.delete(INDEX_KEY), "unreadable"],
  ["a truncated index", (storage) => storage.rows.set(INDEX_KEY, '{"version":1'), "unreadable"],
  ["a missing row", (storage) => storage.rows.delete(findEntryRow(storage)[0]), "unreadable"],
  [
    "a corrupt list id",
    (storage) => editEntryRow(storage, '"listId":"0', '"listId":"1'),
    "unreadable",
  ],
  ["a corrupt byte", (storage) => editEntryRow(storage, "[", "\0"), "unreadable"],
  ["an invalid date", (storage) => editEntryRow(storage, "2027-01-05", "2027-02-30"), "unreadable"],
  [
    "a newer version",
    (storage) => storage.rows.set(INDEX_KEY, '{"version":2,"pages":[]}'),
    "newerVersion",
  ],
])("after %s", (_description, corruptStorage, expectedStatus) => {
  async function openCorruptStore() {
    const storage = await createSeededStorage(smallJournal);
    corruptStorage(storage);
    return { storage, store: await openJournalStore(storage) };
  }

  it(`reports ${expectedStatus}`, async () => {
    expect((await openCorruptStore()).store.getLoadStatus()).toBe(expectedStatus);
  });

  it("rejects commits without writing", async () => {
    const { storage, store } = await openCorruptStore();

    await expect(store.dispatch(commitActions([listSaved(buildList())]))).rejects.toThrow(
      "Writes are disabled",
    );

    expect(storage.writeStepCount).toBe(0);
  });

  it("accepts an explicit overwrite", async () => {
    const { storage, store } = await openCorruptStore();
    const journal = buildJournal({ lists: [buildList({ name: "Recovered" })] });

    await store.dispatch(commitActions([journalReplaced(journal)], { overwriteUnreadable: true }));

    expect(await readStoredJournal(storage)).toEqual(journal);
  });
});

it("keeps the stored journal when a migration throws", async () => {
  const storage = await createSeededStorage(smallJournal);

  const store = await openJournalStore(storage, [
    () => {
      throw new Error("Injected migration error");
    },
  ]);

  expect(store.getLoadStatus()).toBe("unreadable");
  expect(storage.writeStepCount).toBe(0);
});

it("keeps a temporarily unreadable journal when the overwrite fails", async () => {
  const storage = await createSeededStorage(smallJournal);
  storage.injectReadFault(2);
  const store = await openJournalStore(storage);
  storage.injectWriteFault(0, "error");

  await expect(
    store.dispatch(commitActions([journalReplaced(buildJournal())], { overwriteUnreadable: true })),
  ).rejects.toThrow("Injected write error");

  expect((await readStoredJournal(storage)).entries).toEqual([purchase]);
});

describe("committing", () => {
  it("rolls the state back when the write fails", async () => {
    const storage = await createSeededStorage(smallJournal);
    const store = await openJournalStore(storage);
    storage.failsWrites = true;

    await expect(store.dispatch(commitActions([entrySaved(buildPurchase())]))).rejects.toThrow(
      "Injected write error",
    );

    expect(selectListEntries(store.getState(), LIST_ID)).toEqual([purchase]);
  });

  it("keeps a queued commit when the one before it fails", async () => {
    const storage = await createSeededStorage(smallJournal);
    const store = await openJournalStore(storage);
    const [failedEntry, savedEntry] = [buildPurchase(), buildPurchase()];
    storage.injectWriteFault(0, "error");

    await Promise.allSettled(
      [failedEntry, savedEntry].map((entry) => store.dispatch(commitActions([entrySaved(entry)]))),
    );

    expect((await readStoredJournal(storage)).entries).toEqual([purchase, savedEntry]);
  });

  it("refuses a record that a later load would reject", async () => {
    const storage = await createSeededStorage(smallJournal);
    const store = await openJournalStore(storage);

    await expect(
      store.dispatch(commitActions([entrySaved(buildPurchase({ amountMinor: 1.5 }))])),
    ).rejects.toThrow("amountMinor");

    expect((await readStoredJournal(storage)).entries).toEqual([purchase]);
  });

  it("rewrites only the changed month after a restart", async () => {
    const storage = await createSeededStorage({
      lists: [buildList()],
      entries: buildEntries(24, 365),
    });
    const initialKeys = await storage.getAllKeys();
    const store = await openJournalStore(storage);

    await store.dispatch(commitActions([entrySaved(buildPurchase())]));

    const keys = await storage.getAllKeys();
    expect(keys.filter((key) => !initialKeys.includes(key))).toHaveLength(1);
  });

  it.each([
    ["start", "2027-01-04"],
    ["end", "2027-01-25"],
  ])("writes under 100 KB for an entry at the %s of a month of 5,000", async (_position, date) => {
    const storage = await createSeededStorage({
      lists: [buildList()],
      entries: buildEntries(5000, 20),
    });
    const store = await openJournalStore(storage);

    await store.dispatch(commitActions([entrySaved(buildPurchase({ date }))]));

    expect(storage.writtenByteCount).toBeLessThan(100_000);
  });

  it("removes the rows of a deleted list", async () => {
    const storage = await createSeededStorage(smallJournal);
    const store = await openJournalStore(storage);

    await store.dispatch(commitActions([listDeleted(LIST_ID)]));

    expect([...storage.rows.values()].join()).not.toContain(LIST_ID);
  });

  it("leaves keys outside its prefix untouched", async () => {
    const storage = new MockStorage("ios", new Map([["tuckjar:widgets", "{}"]]));
    const store = await openJournalStore(storage);

    await store.dispatch(commitActions([listSaved(buildList())]));

    expect(storage.rows.get("tuckjar:widgets")).toBe("{}");
  });
});
