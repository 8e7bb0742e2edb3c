import fc from "fast-check";

import { SCHEMA_VERSIONING } from "@/store/backup/backupContext";
import { PROPERTY_OPTIONS } from "@test/arbitraries";
import { JPEG_BASE64, readFixture } from "@test/backups";
import { buildId, SPEND_JAR_ID } from "@test/builders";

import { sumValues } from "../arithmetic";
import { getJarBalances } from "../jars";
import { getListSummary } from "../ledger";
import { BackupError } from "./backupError";
import { parseBackup } from "./backupParser";
import { journalSchema } from "../schemas/journal";

const BACKUP_TEXT = readFixture("backup-v1.json");
const UNKNOWN_ID = buildId(999);

/** Returns the fixture with `value` at `path`, whose keys are separated by slashes. */
function mutateBackup(path: string, value: unknown) {
  const json = JSON.parse(BACKUP_TEXT);
  const keys = path.split("/");
  keys.slice(0, -1).reduce((node, key) => node[key], json)[keys[keys.length - 1]] = value;
  return JSON.stringify(json);
}

function listNodes(node: unknown, prefix = ""): [path: string, value: unknown][] {
  if (typeof node !== "object" || node === null) return [];
  return Object.entries(node).flatMap(([key, value]) => [
    [prefix + key, value],
    ...listNodes(value, `${prefix}${key}/`),
  ]);
}

function getRefusal(text: string) {
  try {
    parseBackup(text, SCHEMA_VERSIONING);
    return null;
  } catch (error) {
    if (error instanceof BackupError) return error;
    throw error;
  }
}

it("reads a backup that was indented and saved with CRLF and a byte-order mark", () => {
  const text = `\uFEFF${JSON.stringify(JSON.parse(BACKUP_TEXT), null, 4).replaceAll("\n", "\r\n")}`;

  expect(parseBackup(text, SCHEMA_VERSIONING)).toEqual(parseBackup(BACKUP_TEXT, SCHEMA_VERSIONING));
});

it.each(["[".repeat(200), "ends with \\", '\\" {'])(
  "does not read the note %j as nesting",
  (note) => {
    const { journal } = parseBackup(
      mutateBackup("journal/entries/0/note", note),
      SCHEMA_VERSIONING,
    );

    expect(journal.entries[0].note).toBe(note);
  },
);

it("drops device settings that were added to the preferences", () => {
  const { journal } = parseBackup(
    mutateBackup("journal/preferences/plusActive", true),
    SCHEMA_VERSIONING,
  );

  expect(journal.preferences).not.toHaveProperty("plusActive");
});

it("drops photos that no record refers to", () => {
  const text = mutateBackup("photos", {
    "../recovery.json": JPEG_BASE64,
    "drink.jpg": JPEG_BASE64,
  });

  expect([...parseBackup(text, SCHEMA_VERSIONING).photos.keys()]).toEqual(["drink.jpg"]);
});

it("migrates an older backup before validating it", () => {
  const migrateData = jest.fn((data) => ({ ...data, progress: [] }));

  const { journal } = parseBackup(mutateBackup("journal/progress", undefined), {
    schemaVersion: 2,
    migrateData,
  });

  expect(migrateData).toHaveBeenCalledWith(expect.anything(), 1);
  expect(journal.progress).toEqual([]);
});

it.each([
  ["empty", " \n"],
  ["csv", "\uFEFFdate,type,amount,part,jar,note\r\n"],
  ["csv", "date;type;amount;part;jar;note\r\n"],
  ["notJson", "<!doctype html>"],
  ["foreign", '{"schemaVersion":1,"accounts":[]}'],
  ["foreign", "[1,2]"],
  ["tooDeep", `{"app":"tuckjar","journal":${"[".repeat(1_000_000)}`],
  ["newerVersion", '{"app":"tuckjar","schemaVersion":99}'],
  ["damaged", BACKUP_TEXT.replace('"lists":', '"lists"')],
])("refuses a file with code %s", (code, text) => {
  expect(getRefusal(text)?.code).toBe(code);
});

it("refuses every prefix of a backup as truncated", () => {
  const codes = Array.from(
    { length: BACKUP_TEXT.trim().length - 1 },
    (_, index) => getRefusal(BACKUP_TEXT.slice(0, index + 1))?.code,
  );

  expect(new Set(codes)).toEqual(new Set(["truncated"]));
});

it.each([
  [
    "entries/0/date",
    "2027-02-30",
    "The entry from “2027-02-30” in “Pocket money” has a date that doesn’t exist or isn’t written year-month-day.",
  ],
  [
    "entries/0/date",
    "0001-01-01",
    "The entry from 1 Jan 0001 in “Pocket money” has a date too far in the past or future.",
  ],
  [
    "entries/0/amountMinor",
    3.2,
    "The entry from 5 Jan 2027 in “Pocket money” has an amount that isn’t a whole number of cents.",
  ],
  [
    "entries/0/amountMinor",
    -320,
    "The entry from 5 Jan 2027 in “Pocket money” has an amount that doesn’t add up.",
  ],
  [
    "entries/1/id",
    buildId(1001),
    "The entry from 11 Jan 2027 in “Pocket money” is in there twice.",
  ],
  ["entries/0/listId", UNKNOWN_ID, "The entry from 5 Jan 2027 belongs to a list that’s missing."],
  [
    "entries/6/jarId",
    SPEND_JAR_ID,
    "The entry from 20 Dec 2026 in “東京 trip” uses a jar that its list doesn’t have.",
  ],
  [
    "entries/1/allocations/0/jarId",
    UNKNOWN_ID,
    "The entry from 11 Jan 2027 in “Pocket money” uses a jar that its list doesn’t have.",
  ],
  [
    "entries/4/billId",
    UNKNOWN_ID,
    "The entry from 13 Jan 2027 in “Pocket money” pays a bill that’s missing.",
  ],
  [
    "entries/0/photoRefs/0",
    "../a.jpg",
    "The entry from 5 Jan 2027 in “Pocket money” has a missing or mixed-up “photoRefs”.",
  ],
  ["entries/0", null, "Entry 1 is scrambled."],
  ["jars", [], "The list “Pocket money” is missing some of its jars."],
  ["jars/0/targetPercent", 51, "The list “Pocket money” has jars that don’t add up to 100%."],
  ["jars/0/order", 1, "The list “Pocket money” has two jars in one spot."],
  ["jars/0/listId", UNKNOWN_ID, "The jar “Spend” belongs to a list that’s missing."],
  ["lists/1/coverRef", "../recovery.json", "The list “東京 trip” has a cover that isn’t a photo."],
  [
    "lists/1/archivedDate",
    "9999-12-31",
    "The list “東京 trip” has a date too far in the past or future.",
  ],
  ["lists/0/currency", "ZZZ", "The list “Pocket money” has a currency that Tuckjar doesn’t know."],
  [
    "bills/0/currency",
    "EUR",
    "The bill “Phone credit” in “Pocket money” isn’t in its list’s currency.",
  ],
  ["bills/0/listId", UNKNOWN_ID, "The bill “Phone credit” belongs to a list that’s missing."],
  ["contributions/1/amountMinor", -3001, "The goal “Headphones” has more taken out than put in."],
  ["goals", [], "The goal entry from 5 Jan 2027 belongs to a goal that’s missing."],
  ["progress/1/contentId", "needs-and-wants", "Lesson or guide 2 is in there twice."],
  ["preferences/pinnedListId", UNKNOWN_ID, "The pinned list is missing."],
  ["preferences/theme", "neon", "Its settings are missing or mixed up."],
  ["entries", undefined, "Its “entries” section is missing."],
])("names the cause when %s is %j", (path, value, expected) => {
  expect(getRefusal(mutateBackup(`journal/${path}`, value))?.detail).toBe(expected);
});

it("refuses photo data that is not a JPEG", () => {
  expect(getRefusal(mutateBackup("photos/drink.jpg", "PHN2Zz4="))?.detail).toBe(
    "One of its photos is scrambled.",
  );
});

it("either refuses a mutated backup or returns a journal whose figures add up", () => {
  const nodes = listNodes(JSON.parse(BACKUP_TEXT));
  const pathArbitrary = fc.constantFrom(...nodes.map(([path]) => path));
  const valueArbitrary = fc.oneof(
    fc.constantFrom(undefined, ...nodes.map(([, value]) => value)),
    fc.nat(100),
    fc.jsonValue({ maxDepth: 1 }),
  );

  fc.assert(
    fc.property(pathArbitrary, valueArbitrary, (path, value) => {
      const text = mutateBackup(path, value);
      fc.pre(getRefusal(text) === null);

      const journal = journalSchema.parse(parseBackup(text, SCHEMA_VERSIONING).journal);
      for (const list of journal.lists) {
        const entries = journal.entries.filter(({ listId }) => listId === list.id);
        const jars = journal.jars.filter(({ listId }) => listId === list.id);
        const { remainingMinor } = getListSummary(list, entries, "2027-01-14");
        const balances = Object.values(getJarBalances(list, jars, entries, "2027-01-14"));
        expect(Number.isSafeInteger(remainingMinor)).toBe(true);
        expect(sumValues(balances)).toBe(list.jarPlan === "none" ? 0 : remainingMinor);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
