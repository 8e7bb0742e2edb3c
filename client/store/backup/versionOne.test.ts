import { getSavedAmount } from "@/domain/goals";
import { getJarBalances } from "@/domain/jars";
import { getListSummary } from "@/domain/ledger";
import { createBackupContext, createPickedFile, readFixture } from "@test/backups";
import { GOAL_ID, LIST_ID } from "@test/builders";
import { MockStorage } from "@test/MockStorage";

import { selectListEntries } from "../selectors";
import { readBackupFile, restoreBackup } from "./restore";

function openStorageDump() {
  const rows = new Map<string, string>(Object.entries(JSON.parse(readFixture("storage-v1.json"))));
  return createBackupContext(new MockStorage("android", rows));
}

async function openBackup() {
  const context = await createBackupContext();
  await restoreBackup(
    context,
    await readBackupFile(createPickedFile(readFixture("backup-v1.json"))),
  );
  return context;
}

describe.each([
  ["storage dump", openStorageDump],
  ["backup", openBackup],
])("the version 1 %s", (_name, openFixture) => {
  const loadState = async () => (await openFixture()).store.getState();

  it("has its list balances", async () => {
    const state = await loadState();

    const balances = state.lists.map((list) => [
      list.name,
      getListSummary(list, selectListEntries(state, list.id), "2027-01-14").remainingMinor,
    ]);

    expect(balances).toEqual([
      ["Pocket money", 4100],
      ["東京 trip", 4020],
    ]);
  });

  it("has its jar balances", async () => {
    const state = await loadState();

    const balances = getJarBalances(
      state.lists[0],
      state.jars,
      selectListEntries(state, LIST_ID),
      "2027-01-14",
    );

    expect(Object.values(balances)).toEqual([1452, 1864, 784]);
  });

  it("has its goal total", async () => {
    expect(getSavedAmount(GOAL_ID, (await loadState()).contributions)).toBe(2500);
  });

  it("has its notes and photo refs", async () => {
    expect(selectListEntries(await loadState(), LIST_ID)[0]).toMatchObject({
      note: 'Café, "large" 🧋',
      photoRefs: ["receipt.jpg", "drink.jpg"],
    });
  });

  it("has its bills, progress and preferences", async () => {
    expect(await loadState()).toMatchObject({
      bills: [
        { name: "Phone credit", amountMinor: 500, dueDay: 16 },
        { name: "Club fee", currency: "EUR", listId: null },
      ],
      progress: [
        { contentId: "needs-and-wants", pagesSeen: 2 },
        { contentId: "rich-on-monday", completed: true },
      ],
      settings: { theme: "mint", pinnedListId: LIST_ID, reminderDays: [1, 3, 5] },
    });
  });
});

it("reads the device settings from the storage dump", async () => {
  const { store } = await openStorageDump();

  expect(store.getState().settings).toMatchObject({
    lockEnabled: true,
    plusActive: true,
    lastBackupDate: "2027-01-10",
  });
});

it("restores the backup's photos on an empty device without granting Plus", async () => {
  const { store, photoStore } = await openBackup();

  expect(await photoStore.listPhotos()).toMatchObject([
    { photoRef: "receipt.jpg" },
    { photoRef: "drink.jpg" },
  ]);
  expect(store.getState().settings.plusActive).toBe(false);
});
