import { EMPTY_JOURNAL } from "@/domain/backup/collections";
import { createEntry } from "@/domain/entries";
import type { Locale } from "@/domain/locale";
import type { Bill } from "@/domain/schemas/bill";
import type { Entry } from "@/domain/schemas/entry";
import type { Goal, GoalContribution } from "@/domain/schemas/goal";
import type { Jar } from "@/domain/schemas/jar";
import type { Journal } from "@/domain/schemas/journal";
import type { MoneyList } from "@/domain/schemas/list";
import type { ContentProgress } from "@/domain/schemas/progress";

/** Returns a deterministic UUID. */
export function buildId(sequenceNumber: number): string {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, "0")}`;
}

export const LIST_ID = buildId(1);
export const SECOND_LIST_ID = buildId(2);
export const SPEND_JAR_ID = buildId(11);
export const SAVE_JAR_ID = buildId(12);
export const GIVE_JAR_ID = buildId(13);
export const GOAL_ID = buildId(21);
export const BILL_ID = buildId(31);

export const US_LOCALE: Locale = {
  languageTag: "en-US",
  decimalSeparator: ".",
  groupSeparator: ",",
  currency: "USD",
  firstWeekday: 0,
  uses24HourClock: false,
};

export const GERMAN_LOCALE: Locale = {
  languageTag: "de-DE",
  decimalSeparator: ",",
  groupSeparator: ".",
  currency: "EUR",
  firstWeekday: 1,
  uses24HourClock: true,
};

const CREATED_AT = "2027-01-04T09:00:00.000Z";
let lastSequenceNumber = 1000;

/** Defaults to 20.00 USD a week from Monday 4 January 2027, with a Monday reset and carry-over. */
export function buildList(overrides: Partial<MoneyList> = {}): MoneyList {
  const allowanceMinor = overrides.allowanceMinor ?? 2000;
  const splitEssentialsMinor = Math.floor(allowanceMinor / 2);
  const splitFunMinor = Math.floor(allowanceMinor / 4);
  return {
    id: LIST_ID,
    name: "Pocket money",
    coverType: "illustration",
    coverRef: "drink",
    currency: "USD",
    interval: "weekly",
    customDays: null,
    resetWeekday: 1,
    resetMonthDay: null,
    startDate: "2027-01-04",
    allowanceMinor,
    splitEssentialsMinor,
    splitFunMinor,
    splitLaterMinor: allowanceMinor - splitEssentialsMinor - splitFunMinor,
    carryOver: true,
    coverageNote: "",
    settingsHistory: [],
    jarPlan: "none",
    jarPlanHistory: [],
    archived: false,
    archivedDate: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Each call returns a new `id` and a later `createdAt`. */
export function buildPurchase(overrides: Partial<Entry> = {}): Entry {
  lastSequenceNumber += 1;
  return createEntry({
    id: buildId(lastSequenceNumber),
    listId: LIST_ID,
    type: "purchase",
    amountMinor: 100,
    date: "2027-01-05",
    createdAt: new Date(Date.parse(CREATED_AT) + lastSequenceNumber).toISOString(),
    ...overrides,
  });
}

export function buildTopUp(overrides: Partial<Entry> = {}): Entry {
  return buildPurchase({ type: "topup", ...overrides });
}

export function buildNote(overrides: Partial<Entry> = {}): Entry {
  return buildPurchase({ type: "note", amountMinor: 0, note: "Lent my calculator", ...overrides });
}

export function buildTransfer(overrides: Partial<Entry> = {}): Entry {
  return buildPurchase({
    type: "transfer",
    fromJarId: SPEND_JAR_ID,
    toJarId: SAVE_JAR_ID,
    ...overrides,
  });
}

/** Returns Spend 50, Save 30 and Give 20 for the default list. */
export function buildThreeJars(): Jar[] {
  return [
    { id: SPEND_JAR_ID, listId: LIST_ID, name: "Spend", targetPercent: 50, order: 0 },
    { id: SAVE_JAR_ID, listId: LIST_ID, name: "Save", targetPercent: 30, order: 1 },
    { id: GIVE_JAR_ID, listId: LIST_ID, name: "Give", targetPercent: 20, order: 2 },
  ];
}

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    id: GOAL_ID,
    name: "Headphones",
    targetMinor: 8000,
    currency: "USD",
    coverRef: "headphones",
    deadline: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildContribution(overrides: Partial<GoalContribution> = {}): GoalContribution {
  lastSequenceNumber += 1;
  return {
    id: buildId(lastSequenceNumber),
    goalId: GOAL_ID,
    amountMinor: 500,
    date: "2027-01-05",
    note: "",
    ...overrides,
  };
}

export function buildBill(overrides: Partial<Bill> = {}): Bill {
  return {
    id: BILL_ID,
    listId: LIST_ID,
    name: "Phone credit",
    amountMinor: 500,
    currency: "USD",
    dueDay: 16,
    firstDueDate: "2027-01-16",
    repeat: "monthly",
    active: true,
    ...overrides,
  };
}

export function buildProgress(overrides: Partial<ContentProgress> = {}): ContentProgress {
  return {
    contentId: "sleep-on-it-first",
    kind: "guide",
    pagesSeen: 2,
    answers: {},
    completed: false,
    updatedAt: "2027-01-12T12:00:00.000Z",
    ...overrides,
  };
}

export function buildJournal(overrides: Partial<Journal> = {}): Journal {
  return { ...EMPTY_JOURNAL, ...overrides };
}
