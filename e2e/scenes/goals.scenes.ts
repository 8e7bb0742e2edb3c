import { buildContribution, buildGoal, buildId, GOAL_ID } from "@test/builders";

import { buildEdgeCaseJournal } from "../../dev/samples/edgeCaseJournal";
import type { AppDriver } from "../support/AppDriver";
import { defineScene } from "../support/scenes";

const edgeCaseJournal = buildEdgeCaseJournal("2027-01-14");
const reachedGoal = buildGoal({
  id: buildId(22),
  name: "Bike lights",
  coverRef: "bike",
  targetMinor: 2400,
});
const mixedJournal = {
  goals: [reachedGoal, ...edgeCaseJournal.goals],
  contributions: [
    ...edgeCaseJournal.contributions,
    buildContribution({ goalId: reachedGoal.id, amountMinor: 3000 }),
    buildContribution({ goalId: reachedGoal.id, amountMinor: -450, date: "2027-01-13" }),
  ],
};

async function openGoals(app: AppDriver, ...controlNames: (string | RegExp)[]) {
  await app.navigate("Tabs", { screen: "Goals" });
  await app.press(...controlNames);
}

function openGoal(app: AppDriver) {
  return app.navigate("GoalDetail", { goalId: GOAL_ID });
}

defineScene("goals-empty", { journal: {} }, openGoals);
defineScene("goals-typical", { sample: "Typical" }, openGoals);
defineScene("goals-overdue-and-reached", { journal: mixedJournal }, openGoals);

defineScene("goal-active", { sample: "Typical" }, openGoal);
defineScene("goal-empty", { journal: { goals: [buildGoal()] } }, openGoal);
defineScene("goal-overdue", { sample: "Edge cases" }, openGoal);
defineScene("goal-reached", { journal: mixedJournal }, (app) => openGoals(app, /^Bike lights,/));
defineScene("goal-deleted", { journal: {} }, openGoal);

defineScene("goal-editor-invalid", { journal: {} }, (app) =>
  openGoals(app, "Add a goal", "Save goal"),
);
defineScene("goal-editor-existing", { sample: "Typical" }, (app) =>
  app.navigate("GoalEditor", { goalId: GOAL_ID }),
);

defineScene("goal-deposit", { sample: "Typical" }, (app) =>
  openGoals(app, "Add money to Headphones", "5"),
);
defineScene("goal-withdrawal-too-large", { sample: "Typical" }, (app) =>
  openGoals(app, /^Headphones,/, "Take out", "9", "9"),
);
