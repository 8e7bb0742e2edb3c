import { findIntegrityProblem } from "@/domain/backup/journalIntegrity";
import { journalSchema } from "@/domain/schemas/journal";

import { generateJournal, type JournalOptions } from "./generateJournal";

function generateSmallJournal(options: Partial<JournalOptions> = {}) {
  return generateJournal("2027-01-14", { seed: 1, entryCount: 200, ...options });
}

it.each<Partial<JournalOptions>>([
  {},
  { listCount: 50 },
  { jarPlan: "five" },
  { isDailySince2000: true },
  { currentMonthEntryCount: 100 },
  { hasNonLatinNotes: true },
])("generates a journal that a restore accepts with options %j", (options) => {
  expect(findIntegrityProblem(journalSchema.parse(generateSmallJournal(options)))).toBeNull();
});

it("generates the same entries from the same seed", () => {
  expect(generateSmallJournal().entries).toEqual(generateSmallJournal().entries);
});

it("generates other entries from another seed", () => {
  expect(generateSmallJournal({ seed: 2 }).entries).not.toEqual(generateSmallJournal().entries);
});
