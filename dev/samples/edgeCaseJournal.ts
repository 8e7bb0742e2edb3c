import { addDays, type IsoDate } from "@/domain/dates";
import type { Journal } from "@/domain/schemas/journal";

import {
  buildContribution,
  buildGoal,
  buildId,
  buildJournal,
  buildList,
  buildNote,
  buildPurchase,
  buildThreeJars,
  SECOND_LIST_ID,
} from "./builders";

export const NOT_STARTED_LIST_ID = buildId(3);
export const ARCHIVED_LIST_ID = buildId(4);

const LONGEST_NAME = "Summer trip to Tokyo with the whole band";

/** Returns a journal that strains layouts: long names, large amounts and every list status. */
export function buildEdgeCaseJournal(today: IsoDate): Journal {
  return buildJournal({
    lists: [
      buildList({
        name: LONGEST_NAME,
        coverRef: "suitcase",
        currency: "JPY",
        allowanceMinor: 1_500_000,
        startDate: today,
        jarPlan: "three",
        coverageNote: "Trains, every lunch, museum tickets and presents for everyone at home",
      }),
      buildList({ id: SECOND_LIST_ID, name: "Games", coverRef: "gamepad", startDate: today }),
      buildList({
        id: NOT_STARTED_LIST_ID,
        name: "Next term",
        coverRef: "books",
        startDate: addDays(today, 18),
      }),
      buildList({
        id: ARCHIVED_LIST_ID,
        name: "Last summer",
        coverRef: "bike",
        startDate: addDays(today, -200),
        archived: true,
        archivedDate: addDays(today, -190),
      }),
    ],
    jars: buildThreeJars(),
    entries: [
      buildPurchase({
        date: today,
        amountMinor: 265_433,
        part: "fun",
        note: "Rail passes for all of us, to be paid back later by everyone else",
      }),
      buildNote({ date: today }),
      buildPurchase({
        listId: SECOND_LIST_ID,
        date: today,
        amountMinor: 2100,
        part: "fun",
        note: "Season pass",
      }),
      buildPurchase({
        listId: ARCHIVED_LIST_ID,
        date: addDays(today, -190),
        amountMinor: 450,
        note: "Ice cream",
      }),
    ],
    goals: [
      buildGoal({
        name: LONGEST_NAME,
        currency: "JPY",
        targetMinor: 2_000_000,
        coverRef: "suitcase",
        deadline: addDays(today, -3),
      }),
    ],
    contributions: [buildContribution({ date: today, amountMinor: 1_234_567 })],
  });
}
