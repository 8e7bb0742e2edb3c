import type { UnknownAction } from "@reduxjs/toolkit";
import fc from "fast-check";

import { addDays } from "@/domain/dates";
import type { Entry } from "@/domain/schemas/entry";
import { PROPERTY_OPTIONS } from "@test/arbitraries";
import {
  buildBill,
  buildJournal,
  buildList,
  buildPurchase,
  buildThreeJars,
  LIST_ID,
  SECOND_LIST_ID,
} from "@test/builders";
import { FAULT_KINDS, MockStorage, STORAGE_PLATFORMS } from "@test/MockStorage";
import { createSeededStorage, readStoredJournal } from "@test/stores";

import { journalReplaced, listDeleted } from "../actions";
import { commitActions, openJournalStore } from "../journalStore";
import type { Migration } from "./migrations";
import { entrySaved } from "../slices/entries";
import { listSaved } from "../slices/lists";

// January spans two pages, so a commit both reuses and replaces rows of one shard.
const dates = ["2027-01-05", ...Array<string>(101).fill("2027-01-20"), "2027-02-03", "2027-03-09"];
const entries = dates.map((date) => buildPurchase({ date }));
const journal = { lists: [buildList()], entries, jars: buildThreeJars(), bills: [buildBill()] };
const otherJournal = buildJournal({
  lists: [buildList({ id: SECOND_LIST_ID })],
  entries: [buildPurchase({ listId: SECOND_LIST_ID })],
});

/** A load reads the keys, the index and the rows. */
const READ_STEP_COUNT = 3;

/** Not idempotent, so applying it twice changes the result. */
const appendToNotes: Migration = (data) => ({
  ...data,
  entries: (data.entries as Entry[]).map((entry) => ({ ...entry, note: `${entry.note}v2` })),
});

const OPERATIONS: [string, UnknownAction[], Migration[]][] = [
  ["add", [entrySaved(buildPurchase())], []],
  ["edit across months", [entrySaved({ ...entries[0], date: "2027-03-01" })], []],
  ["delete list", [listDeleted(LIST_ID)], []],
  ["restore", [journalReplaced(otherJournal)], []],
  ["migration", [], [appendToNotes]],
];

/** Resolves with whether the commit was acknowledged. */
async function tryCommit(
  storage: MockStorage,
  actions: UnknownAction[],
  migrations: Migration[] = [],
) {
  const store = await openJournalStore(storage, migrations);
  const [result] = await Promise.allSettled([store.dispatch(commitActions(actions))]);
  return result.status === "fulfilled";
}

describe.each(STORAGE_PLATFORMS)("on %s", (platform) => {
  describe.each(FAULT_KINDS)("with fault %s at every write step", (faultKind) => {
    it.each(OPERATIONS)("keeps the journal whole during %s", async (_name, actions, migrations) => {
      const initialStorage = await createSeededStorage(journal, { platform });
      const referenceStorage = initialStorage.clone();
      await tryCommit(referenceStorage, actions, migrations);
      const journalBefore = await readStoredJournal(initialStorage, migrations);
      const journalAfter = await readStoredJournal(referenceStorage, migrations);
      expect(referenceStorage.writeStepCount).toBeGreaterThan(1);

      for (let stepIndex = 0; stepIndex < referenceStorage.writeStepCount; stepIndex++) {
        const storage = initialStorage.clone();
        storage.injectWriteFault(stepIndex, faultKind);

        const isAcknowledged = await tryCommit(storage, actions, migrations);

        const allowedJournals = isAcknowledged ? [journalAfter] : [journalBefore, journalAfter];
        expect(allowedJournals).toContainEqual(await readStoredJournal(storage, migrations));
      }
    });

    it("never reports an interrupted first commit as unreadable", async () => {
      for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
        const storage = new MockStorage(platform);
        storage.injectWriteFault(stepIndex, faultKind);

        await tryCommit(storage, [listSaved(buildList())]);

        expect((await openJournalStore(storage.clone())).getLoadStatus()).toMatch(
          /^(empty|loaded)$/,
        );
      }
    });
  });

  it.each(OPERATIONS)(
    "keeps the journal when %s follows an error at any read step",
    async (_name, actions, migrations) => {
      const initialStorage = await createSeededStorage(journal, { platform });

      for (let readIndex = 0; readIndex < READ_STEP_COUNT; readIndex++) {
        const storage = initialStorage.clone();
        storage.injectReadFault(readIndex);

        expect(await tryCommit(storage, actions, migrations)).toBe(false);
        expect(storage.rows).toEqual(initialStorage.rows);
      }
    },
  );

  it("keeps every acknowledged entry through a sequence of faults", async () => {
    const stepArbitrary = fc.record({
      dayOffset: fc.nat(90),
      stepIndex: fc.nat(5),
      faultKind: fc.constantFrom(...FAULT_KINDS),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1 }), async (steps) => {
        let storage = await createSeededStorage({ lists: [buildList()] }, { platform });
        let store = await openJournalStore(storage);
        const acknowledgedEntries: Entry[] = [];

        for (const { dayOffset, stepIndex, faultKind } of steps) {
          const entry = buildPurchase({ date: addDays("2027-01-04", dayOffset) });
          storage.injectWriteFault(stepIndex, faultKind);
          const [result] = await Promise.allSettled([
            store.dispatch(commitActions([entrySaved(entry)])),
          ]);
          if (result.status === "fulfilled") acknowledgedEntries.push(entry);
          if (faultKind === "kill") {
            storage = storage.clone();
            store = await openJournalStore(storage);
          }
        }

        expect((await readStoredJournal(storage)).entries).toEqual(
          expect.arrayContaining(acknowledgedEntries),
        );
      }),
      { ...PROPERTY_OPTIONS, numRuns: 50 },
    );
  });
});
