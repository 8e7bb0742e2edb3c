import { buildContribution, buildGoal, GOAL_ID } from "@test/builders";
import { expectText, fillField, pickDate, press, typeAmount } from "@test/interactions";
import { renderApp } from "@test/renderApp";

const deposit = buildContribution({ amountMinor: 4500, note: "Birthday money" });

function openGoal(contributions = [deposit]) {
  return renderApp({
    journal: { goals: [buildGoal()], contributions },
    route: ["GoalDetail", { goalId: GOAL_ID }],
  });
}

function openGoals(journal = {}) {
  return renderApp({ journal, route: ["Tabs", { screen: "Goals" }] });
}

it("creates a goal with a deadline", async () => {
  const app = await openGoals();
  await press("Add a goal");
  await fillField("Name", "Skates");
  await fillField("Target", "35");
  await press("Deadline, None");
  await pickDate("2027-03-04");

  await press("Save goal");

  expectText("$5.00 a week gets you there by 4 Mar");
  expect((await app.readJournal()).goals).toMatchObject([{ name: "Skates", targetMinor: 3500 }]);
});

it("names the blank fields of a new goal", async () => {
  await openGoals();

  await press("Add a goal", "Save goal");

  expectText("Give it a name.");
  expectText("Type an amount.");
});

it("opens the goal when a deposit from its card reaches the target", async () => {
  await openGoals({ goals: [buildGoal()], contributions: [deposit] });
  await press("Add money to Headphones");
  await typeAmount("35");

  await press("Add to goal");

  expectText("Headphones: you made it.");
});

it("refuses a withdrawal above the total", async () => {
  const app = await openGoal();
  await press("Take out");
  await typeAmount("46");

  await press("Take out of goal");

  expectText("This goal only has $45.00.");
  expect((await app.readJournal()).contributions).toEqual([deposit]);
});

it("corrects a past contribution", async () => {
  const app = await openGoal();

  await press(/^Birthday money/, "Delete digit", "0", "Save changes");

  expect((await app.readJournal()).contributions).toMatchObject([{ amountMinor: 4000 }]);
});

it("deletes a contribution", async () => {
  const app = await openGoal();

  await press(/^Birthday money/, "Delete amount", "Delete");

  expect((await app.readJournal()).contributions).toEqual([]);
});

it("refuses to delete a deposit that a withdrawal depends on", async () => {
  const app = await openGoal([deposit, buildContribution({ amountMinor: -1000 })]);

  await press(/^Birthday money/, "Delete amount");
  expectText(/^You already took \$10.00 of this out\./);
  await press("OK");

  expect((await app.readJournal()).contributions).toMatchObject([
    { amountMinor: 4500 },
    { amountMinor: -1000 },
  ]);
});

it("deletes a goal with its contributions", async () => {
  const app = await openGoal();

  await press("Edit goal", "Delete goal", "Delete");

  expect(await app.readJournal()).toMatchObject({ goals: [], contributions: [] });
});
