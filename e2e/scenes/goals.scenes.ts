import { buildContribution, buildGoal, buildId, GOAL_ID } from "@test/builders";

import { buildEdgeCaseJournal } from "../../dev/samples/edgeCaseJournal";
import type { AppDriver } from "../support/AppDriver";
import { defineScene } from "../support/scenes";
import { openTab } from "../support/sceneSteps";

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

function openGoal(app: AppDriver) {
  return app.navigate("GoalDetail", { goalId: GOAL_ID });
}

defineScene("goals-empty", { journal: {} }, openTab("Goals"));
defineScene("goals-typical", { sample: "Typical" }, openTab("Goals"));
defineScene("goals-overdue-and-reached", { journal: mixedJournal }, openTab("Goals"));

defineScene("goal-active", { sample: "Typical" }, openGoal);
defineScene("goal-empty", { journal: { goals: [buildGoal()] } }, openGoal);
defineScene("goal-overdue", { sample: "Edge cases" }, openGoal);
defineScene("goal-reached", { journal: mixedJournal }, openTab("Goals", /^Bike lights,/));
defineScene("goal-deleted", { journal: {} }, openGoal);

defineScene("goal-editor-invalid", { journal: {} }, openTab("Goals", "Add a goal", "Save goal"));
defineScene("goal-editor-existing", { sample: "Typical" }, (app) =>
  app.navigate("GoalEditor", { goalId: GOAL_ID }),
);

defineScene(
  "goal-deposit",
  { sample: "Typical" },
  openTab("Goals", "Add money to Headphones", "5"),
);
defineScene(
  "goal-withdrawal-too-large",
  { sample: "Typical" },
  openTab("Goals", /^Headphones,/, "Take out", "9", "9"),
);
