import { RECOVERY_FILE_NAME } from "@/store/backup/snapshots";
import { openJournalStore } from "@/store/journalStore";
import { INDEX_KEY, serializeIndex } from "@/store/persistence/rowFormat";
import { createPickedFile, readFixture } from "@test/backups";
import { buildList, buildPurchase } from "@test/builders";
import { expectNoText, expectText, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";

const journal = { lists: [buildList({ name: "Old" })], entries: [buildPurchase()] };

/** Leaves the app, applies `corruptRows` to its storage, and starts it again. */
async function renderAfterCorruption(
  corruptRows: (rows: Map<string, string>) => unknown,
  lockEnabled = false,
) {
  const app = await renderApp({ journal, settings: { lockEnabled } });
  app.services.fileStore.pickedFile = createPickedFile(readFixture("backup-v1.json"));
  await app.setLifecycleState("background");
  await app.setLifecycleState("active");
  corruptRows(app.storage.rows);
  await app.restart();
  return app;
}

const clearRows = (rows: Map<string, string>) => rows.clear();
const corruptIndex = (rows: Map<string, string>) => rows.set(INDEX_KEY, "{");

it.each([
  ["went missing", clearRows],
  ["didn’t open", corruptIndex],
])("restores the recovery copy of a journal that %s", async (state, corruptRows) => {
  const app = await renderAfterCorruption(corruptRows);
  expectText(`Your journal ${state}.`);

  await press("Use the spare copy", "Restore");

  expect(app.getRouteName()).toBe("Home");
  expect(await app.readJournal()).toMatchObject(journal);
});

it("asks for an update if the journal has a newer version", async () => {
  await renderAfterCorruption((rows) =>
    rows.set(INDEX_KEY, serializeIndex({ version: 99, pages: [] })),
  );

  expectText("Your journal needs a newer Tuckjar.");
});

it("reports a retry that fails", async () => {
  await renderApp({ journal, options: { Storage: "reads fail" } });

  await press("Try again");

  expectText("It still didn’t open.");
});

it("opens the journal once a second retry succeeds", async () => {
  const app = await renderApp({ journal, options: { Storage: "reads fail" } });
  await press("Try again");

  await app.setOption("Storage", "works");

  await press("Try again");

  expect(app.getRouteName()).toBe("Home");
});

it.each([/^Use the spare copy/, /^Restore a backup/, /^Start again/])(
  "opens a journal that has become readable instead of running %s",
  async (label) => {
    const app = await renderApp({ journal });
    await app.setOption("Storage", "reads fail");
    await app.restart();
    await app.setOption("Storage", "works");

    await press(label);

    expect(app.getRouteName()).toBe("Home");
    expectNoText("Cancel");
  },
);

it("keeps a journal that becomes readable while the confirmation is open", async () => {
  const app = await renderApp({ journal, options: { Storage: "reads fail" } });
  await press(/^Start again/);
  await app.setOption("Storage", "works");

  await press("Erase everything");

  expect(await app.readJournal()).toMatchObject(journal);
});

it("keeps the recovery copy when the user leaves during a recovery", async () => {
  const app = await renderAfterCorruption(clearRows);

  await app.setLifecycleState("background");

  expect(await app.services.fileStore.readDocument(RECOVERY_FILE_NAME)).toContain('"name":"Old"');
});

it("writes no recovery copy before the first commit", async () => {
  const app = await renderApp();

  await app.setLifecycleState("background");

  expect(await app.services.fileStore.readDocument(RECOVERY_FILE_NAME)).toBeNull();
});

it("does not start empty while the recovery copy is unreadable", async () => {
  const app = await renderAfterCorruption(clearRows);
  await app.setOption("Files", "reads fail");
  await app.restart();
  await app.setOption("Files", "work");

  await press("Try again", "Use the spare copy", "Restore");

  expect(await app.readJournal()).toMatchObject(journal);
});

it("stays on the recovery screen if the commit fails", async () => {
  const app = await renderAfterCorruption(clearRows);
  await app.setOption("Storage", "writes fail");

  await press("Use the spare copy", "Restore");

  expectText(/^That didn’t work/);
  expectText("Your journal went missing.");
});

it("can return to the recovery copy after restoring a backup file", async () => {
  const app = await renderAfterCorruption(corruptIndex);
  await press(/^Restore a backup/, "Restore");
  await app.navigate("Settings");

  await press("Undo restore", "Undo");

  expect(await app.readJournal()).toMatchObject(journal);
});

it("starts again after a confirmation, and empties the recovery copy", async () => {
  const app = await renderAfterCorruption(corruptIndex);

  await press(/^Start again/, "Erase everything");

  expect(app.getRouteName()).toBe("Onboarding");
  expect(await app.services.fileStore.readDocument(RECOVERY_FILE_NAME)).toContain('"lists":[]');
});

describe("the app lock", () => {
  it.each(["Use the spare copy", /^Restore a backup/, /^Start again/])(
    "blocks %s without authentication",
    async (label) => {
      const app = await renderAfterCorruption(clearRows, true);
      await app.setOption("Authentication", "failed");

      await press(label);

      expectText(/couldn’t tell it was you/);
      expectNoText("Cancel");
    },
  );

  it("is still on after a recovery", async () => {
    const app = await renderAfterCorruption(clearRows, true);
    await press("Use the spare copy", "Restore");
    await app.setOption("Authentication", "canceled");

    await app.restart();

    expectText("Tuckjar is locked.");
  });

  it.each([
    ["success", true],
    ["unavailable", false],
  ])(
    "after a restore over an unreadable copy with the result %s, is %s",
    async (result, expected) => {
      const app = await renderAfterCorruption(clearRows, true);
      await app.services.fileStore.writeDocument(RECOVERY_FILE_NAME, "{");
      await app.setOption("Authentication", result);
      await app.restart();

      await press(/^Restore a backup/, "Restore");

      const store = await openJournalStore(app.storage.clone());
      expect(store.getState().settings).toMatchObject({
        onboardingCompleted: true,
        lockEnabled: expected,
      });
    },
  );

  it("is not lost with a journal that has no records", async () => {
    const app = await renderApp({ journal: {}, settings: { lockEnabled: true } });
    await app.setLifecycleState("background");
    app.storage.rows.clear();

    await app.restart();

    expectText("Your journal went missing.");
  });

  it("is assumed to be on without a recovery copy", async () => {
    const app = await renderApp({ journal, options: { Storage: "reads fail" } });

    await press(/^Start again/);

    expect(app.services.deviceAuthenticator.promptMessages).toEqual(["Confirm it’s you"]);
  });

  it("is skipped if it is known to have been off", async () => {
    const app = await renderAfterCorruption(clearRows);

    await press("Use the spare copy");

    expect(app.services.deviceAuthenticator.promptMessages).toEqual([]);
  });
});
