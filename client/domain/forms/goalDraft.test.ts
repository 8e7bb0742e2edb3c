import { buildGoal, GERMAN_LOCALE, US_LOCALE } from "@test/builders";

import { createGoalDraft, resolveGoalDraft, type GoalDraft } from "./goalDraft";

const TODAY = "2027-01-14";

function resolveDraft(changes: Partial<GoalDraft>, goal = buildGoal(), locale = US_LOCALE) {
  return resolveGoalDraft({ ...createGoalDraft(goal, locale), ...changes }, goal, TODAY, locale);
}

it("round-trips a target with a decimal comma", () => {
  expect(
    resolveDraft({}, buildGoal({ targetMinor: 123_450 }), GERMAN_LOCALE).goal.targetMinor,
  ).toBe(123_450);
});

it("rejects a target of 0", () => {
  expect(resolveDraft({ targetText: "0" }).errors.target).toBe(
    "The amount needs to be more than 0.",
  );
});

it("rejects a new deadline in the past", () => {
  expect(resolveDraft({ deadline: "2027-01-13" }).errors.deadline).toBe(
    "Pick today or a later day.",
  );
});

it("accepts the stored deadline of an overdue goal", () => {
  expect(resolveDraft({}, buildGoal({ deadline: "2027-01-13" })).errors.deadline).toBeNull();
});
