import { allocateByPlan } from "@/domain/allocations";
import {
  addDays,
  getClampedDate,
  getDayOfMonth,
  getMonth,
  getWeekStart,
  type IsoDate,
} from "@/domain/dates";
import type { Part } from "@/domain/schemas/entry";
import type { Journal } from "@/domain/schemas/journal";

import {
  buildBill,
  buildContribution,
  buildGoal,
  buildId,
  buildJournal,
  buildList,
  buildProgress,
  buildPurchase,
  buildThreeJars,
  buildTopUp,
  buildTransfer,
  GIVE_JAR_ID,
  SAVE_JAR_ID,
  SECOND_LIST_ID,
  SPEND_JAR_ID,
} from "./builders";

const PURCHASES: [
  daysAgo: number,
  note: string,
  amountMinor: number,
  part: Part,
  jarId?: string,
][] = [
  [23, "Bus", 250, "essentials"],
  [22, "Lunch", 420, "essentials"],
  [20, "Bubble tea", 320, "fun"],
  [19, "Card for Grandma", 400, "later", GIVE_JAR_ID],
  [16, "Movie ticket", 850, "fun", SAVE_JAR_ID],
  [15, "Bus", 250, "essentials"],
  [14, "Snack", 150, "fun"],
  [12, "Notebook", 400, "essentials"],
  [10, "Bus", 250, "essentials"],
  [9, "Snack", 120, "fun"],
  [7, "Pizza with friends", 680, "fun", SAVE_JAR_ID],
  [5, "Birthday present", 650, "fun", GIVE_JAR_ID],
  [3, "Bus", 250, "essentials"],
  [2, "Bubble tea", 320, "fun"],
  [1, "Lunch", 240, "essentials"],
  [0, "Snack", 150, "fun"],
];

/** Returns about four weeks of a teenager's journal, ending on `today`. */
export function buildTypicalJournal(today: IsoDate): Journal {
  const jars = buildThreeJars();
  const monthStart = getClampedDate(getMonth(today), 1);
  const billDate = addDays(today, 2);
  const secondGoalId = buildId(22);

  return buildJournal({
    lists: [
      buildList({
        startDate: getWeekStart(addDays(today, -23), 1),
        jarPlan: "three",
        coverageNote: "Bus, lunch",
      }),
      buildList({
        id: SECOND_LIST_ID,
        name: "Bus and lunch",
        coverRef: "bus",
        interval: "monthly",
        resetWeekday: null,
        resetMonthDay: 1,
        allowanceMinor: 6000,
        startDate: monthStart,
      }),
    ],
    jars,
    entries: [
      ...PURCHASES.map(([daysAgo, note, amountMinor, part, jarId = SPEND_JAR_ID]) =>
        buildPurchase({ date: addDays(today, -daysAgo), note, amountMinor, part, jarId }),
      ),
      buildTransfer({ date: addDays(today, -6), amountMinor: 400 }),
      buildTopUp({
        date: addDays(today, -1),
        note: "Dog walking",
        amountMinor: 500,
        allocations: allocateByPlan(500, jars),
      }),
      buildPurchase({
        listId: SECOND_LIST_ID,
        date: monthStart,
        note: "Bus pass",
        amountMinor: 2850,
        part: "essentials",
      }),
    ],
    goals: [
      buildGoal({ deadline: addDays(today, 49) }),
      buildGoal({ id: secondGoalId, name: "New game", coverRef: "gamepad", targetMinor: 4000 }),
    ],
    contributions: [
      buildContribution({ date: addDays(today, -20), amountMinor: 3000, note: "Birthday money" }),
      buildContribution({ date: addDays(today, -6), amountMinor: 1500 }),
      buildContribution({ goalId: secondGoalId, date: addDays(today, -3), amountMinor: 1200 }),
    ],
    progress: [
      buildProgress(),
      buildProgress({ contentId: "the-after-school-drink", pagesSeen: 1, completed: true }),
      buildProgress({
        contentId: "needs-and-wants",
        kind: "lesson",
        pagesSeen: 1,
        completed: true,
      }),
      buildProgress({ contentId: "a-spending-plan", kind: "lesson", pagesSeen: 3 }),
    ],
    bills: [buildBill({ firstDueDate: billDate, dueDay: getDayOfMonth(billDate) })],
  });
}
