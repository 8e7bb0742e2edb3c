import { createBackupContext } from "@test/backups";
import { buildJournal, buildList } from "@test/builders";

import type { BackupContext } from "./backupContext";
import { replaceJournal } from "./restore";
import { listUndoFiles } from "./snapshots";
import { readUndoSnapshots } from "./undoFiles";

const buildNamedJournal = (name: string) => buildJournal({ lists: [buildList({ name })] });

/** Restores one journal for each character of `listNames`, starting from empty storage. */
async function restoreJournals(listNames: string) {
  const context = await createBackupContext();
  for (const name of listNames) await replaceJournal(context, buildNamedJournal(name));
  return context;
}

async function readUndoListNames(context: BackupContext) {
  return (await readUndoSnapshots(context)).map(({ journal }) => journal.lists[0].name).join("");
}

it("keeps the last five replaced journals, newest first", async () => {
  expect(await readUndoListNames(await restoreJournals("ABCDEFGHIJKL"))).toBe("KJIHG");
});

it("keeps the original journal when one backup is restored repeatedly", async () => {
  expect(await readUndoListNames(await restoreJournals("ABBBBBBB"))).toBe("A");
});

it("keeps the order after the clock is set back", async () => {
  const context = await restoreJournals("AB");
  context.clock.setNow(new Date(2020, 0, 1));

  await replaceJournal(context, buildNamedJournal("C"));

  expect(await readUndoListNames(context)).toBe("BA");
});

it("swaps the journal with its undo file on an undo", async () => {
  const context = await restoreJournals("AB");

  await replaceJournal(context, (await readUndoSnapshots(context))[0].journal);

  expect(await readUndoListNames(context)).toBe("B");
});

it("leaves the undo files unchanged if the commit fails", async () => {
  const context = await restoreJournals("ABCDEF");
  context.storage.failsWrites = true;

  await expect(replaceJournal(context, buildNamedJournal("G"))).rejects.toThrow("write error");

  expect(await readUndoListNames(context)).toBe("EDCBA");
});

it("keeps the new undo file if a rejected commit was applied and not rolled back", async () => {
  const context = await restoreJournals("A");
  context.storage.setItem = async (key, value) => {
    await context.storage.multiSet([[key, value]]);
    context.storage.failsWrites = true;
    throw new Error("Disk full");
  };

  await expect(replaceJournal(context, buildNamedJournal("B"))).rejects.toThrow("Disk full");

  expect(await readUndoListNames(context)).toBe("A");
});

it("keeps the undo files that are unreadable during a restore", async () => {
  const context = await restoreJournals("AB");
  context.options.setOption("Files", "reads fail");

  await replaceJournal(context, buildNamedJournal("C"));

  expect(await listUndoFiles(context)).toEqual(["undo-2.json", "undo-1.json"]);
});

it("offers the other journals if one undo file is corrupt", async () => {
  const context = await restoreJournals("ABC");

  await context.fileStore.writeDocument("undo-2.json", "{");

  expect(await readUndoListNames(context)).toBe("A");
});
