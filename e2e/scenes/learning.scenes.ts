import type { ContentProgress } from "@/domain/schemas/progress";
import { buildList, buildProgress } from "@test/builders";

import type { AppDriver, LaunchOptions } from "../support/AppDriver";
import { defineScene } from "../support/scenes";

function defineReaderScene(
  name: string,
  progressOverrides: Partial<ContentProgress>,
  arrangeScene?: (app: AppDriver) => Promise<unknown>,
  { journal, ...launchOptions }: LaunchOptions = {},
) {
  const progress = buildProgress(progressOverrides);
  defineScene(
    `reader-${name}`,
    { journal: { progress: [progress], ...journal }, ...launchOptions },
    async (app) => {
      await app.navigate("Reader", { contentId: progress.contentId });
      await arrangeScene?.(app);
    },
  );
}

const mixedProgress = [
  buildProgress(),
  buildProgress({ contentId: "the-after-school-drink", completed: true }),
  buildProgress({ contentId: "needs-and-wants", kind: "lesson", completed: true }),
  buildProgress({ contentId: "a-spending-plan", kind: "lesson", pagesSeen: 3 }),
];

defineScene("ideas-grid", { journal: { progress: mixedProgress } }, (app) =>
  app.navigate("SavingIdeas"),
);
defineScene("ideas-no-results", { journal: {} }, async (app) => {
  await app.navigate("SavingIdeas");
  await app.fillField("Search ideas", "submarine");
});

defineScene("lessons-started", { journal: { progress: mixedProgress } }, (app) =>
  app.press("Lessons"),
);

defineScene("quotes", { journal: {} }, (app) => app.navigate("Quotes"));

const drinkGuide = { contentId: "the-after-school-drink" };
const finishedGuide = { ...drinkGuide, pagesSeen: 7, completed: true, answers: { "skip-one": 1 } };
const finishedLesson = {
  contentId: "needs-and-wants",
  kind: "lesson",
  pagesSeen: 11,
  completed: true,
} as const;
const rupiahJournal = { journal: { lists: [buildList({ currency: "IDR" })] } };

defineReaderScene("page", { ...drinkGuide, pagesSeen: 1 });
defineReaderScene("page-dialogue", { contentId: "the-vending-machine-talks", pagesSeen: 3 });
defineReaderScene(
  "page-long-amounts",
  { contentId: "name-your-price", pagesSeen: 2 },
  undefined,
  rupiahJournal,
);

defineReaderScene("habit-cost", { ...drinkGuide, pagesSeen: 4 });
defineReaderScene("habit-cost-invalid", { ...drinkGuide, pagesSeen: 4 }, (app) =>
  app.fillField("Each time", "lots"),
);
defineReaderScene("unit-price", { contentId: "what-gems-really-cost", pagesSeen: 5 });
defineReaderScene(
  "weeks-to-goal",
  { contentId: "the-mystery-box-experiment", pagesSeen: 4 },
  undefined,
  rupiahJournal,
);
defineReaderScene("hourly-pay", { contentId: "name-your-price", pagesSeen: 5 }, (app) =>
  app.press("More: Time"),
);
defineReaderScene("split-plan", { contentId: "a-spending-plan", kind: "lesson", pagesSeen: 6 });
defineReaderScene(
  "sort-items",
  { contentId: "needs-and-wants", kind: "lesson", pagesSeen: 6 },
  (app) => app.press("Need", "Need"),
);

defineReaderScene("question", { ...drinkGuide, pagesSeen: 5 });
defineReaderScene("question-correct", { ...drinkGuide, pagesSeen: 5 }, (app) => app.press("$8"));
defineReaderScene("question-incorrect", { ...drinkGuide, pagesSeen: 6 }, (app) =>
  app.press("The one you share with friends"),
);

defineReaderScene("finish-guide", finishedGuide);
defineReaderScene("finish-lesson", finishedLesson);
defineReaderScene("try-it-no-list", finishedGuide, (app) => app.press("Search my history"));
defineReaderScene(
  "source-offline",
  finishedLesson,
  (app) => app.press("Budgeting for needs and wants"),
  {
    options: { Network: "offline" },
  },
);
