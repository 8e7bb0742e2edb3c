import {
  buildContribution,
  buildGoal,
  buildId,
  GERMAN_LOCALE,
  GOAL_ID,
  US_LOCALE,
} from "@test/builders";

import { describeGoalProgress, getMilestoneLabel } from "./format/goalText";
import {
  createContributionDraft,
  getDeletionError,
  resolveContributionDraft,
  type ContributionDraft,
} from "./forms/contributionDraft";
import { createGoalDraft, resolveGoalDraft, type GoalDraft } from "./forms/goalDraft";
import { getGoalProgress, getSavedByCurrency, listGoalContributions } from "./goals";

const TODAY = "2027-01-14";

describe("progress toward 80.00", () => {
  it.each([
    [4500, "2027-03-04", "$5.00 a week gets you there by 4 Mar"],
    [4499, "2027-03-04", "$5.01 a week gets you there by 4 Mar"],
    [4500, "2027-01-17", "$35.00 to go by 17 Jan"],
    [4500, TODAY, "$35.00 to go by today"],
    [4500, "2027-01-13", "13 Jan has passed, with $35.00 to go"],
    [4500, null, "$35.00 to go"],
    [8000, "2027-01-13", "Goal reached"],
    [8250, null, "Goal reached, with $2.50 to spare"],
  ])("describes savedMinor %i with deadline %s", (savedMinor, deadline, expected) => {
    const goal = buildGoal({ deadline });
    const progress = getGoalProgress(goal, savedMinor, TODAY);

    expect(describeGoalProgress(goal, progress, TODAY, US_LOCALE)).toBe(expected);
  });

  it.each([
    [0, "ready to start"],
    [1999, "on your way"],
    [2000, "a good start"],
    [4000, "halfway there"],
    [7999, "nearly there"],
    [8000, "you made it"],
  ])("names the milestone for savedMinor %i", (savedMinor, expected) => {
    expect(getMilestoneLabel(getGoalProgress(buildGoal(), savedMinor, TODAY))).toBe(expected);
  });

  it("reports 99% one cent below the target", () => {
    expect(getGoalProgress(buildGoal(), 7999, TODAY).percent).toBe(99);
  });
});

it("keeps one total per currency", () => {
  const yenGoal = buildGoal({ id: buildId(22), currency: "JPY" });
  const contributions = [
    buildContribution({ amountMinor: 500 }),
    buildContribution({ amountMinor: -200 }),
    buildContribution({ goalId: yenGoal.id, amountMinor: 900 }),
  ];

  expect(Object.fromEntries(getSavedByCurrency([buildGoal(), yenGoal], contributions))).toEqual({
    USD: 300,
    JPY: 900,
  });
});

it("lists contributions newest first", () => {
  const contributions = [
    buildContribution({ note: "second", date: "2027-01-06" }),
    buildContribution({ note: "third", date: "2027-01-06" }),
    buildContribution({ note: "first", date: "2027-01-05" }),
  ];

  expect(listGoalContributions(GOAL_ID, contributions).map(({ note }) => note)).toEqual([
    "third",
    "second",
    "first",
  ]);
});

describe("a goal draft", () => {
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
});

describe("a contribution draft", () => {
  const baseContribution = buildContribution();
  const context = { goal: buildGoal(), baseContribution, today: TODAY, locale: US_LOCALE };

  function resolveDraft(changes: Partial<ContributionDraft>, otherSavedMinor = 0) {
    const draft = { ...createContributionDraft(baseContribution, "USD"), ...changes };
    return resolveContributionDraft(draft, { ...context, otherSavedMinor });
  }

  it("accepts a withdrawal of the whole total", () => {
    expect(resolveDraft({ type: "withdrawal", amountText: "10" }, 1000)).toMatchObject({
      contribution: { amountMinor: -1000 },
      errors: { amount: null },
    });
  });

  it("rejects a withdrawal above the total", () => {
    expect(resolveDraft({ type: "withdrawal", amountText: "10.01" }, 1000).errors.amount).toBe(
      "This goal only has $10.00.",
    );
  });

  it("rejects a correction below the withdrawn amount", () => {
    expect(resolveDraft({ amountText: "2.99" }, -300).errors.amount).toBe(
      "You already took $3.00 of this out, so it needs to add at least that.",
    );
  });

  it("rejects a future date", () => {
    expect(resolveDraft({ date: "2027-01-15" }).errors.date).toBe("Pick today or an earlier day.");
  });

  it("allows a deletion that leaves exactly 0", () => {
    expect(getDeletionError({ ...context, otherSavedMinor: 0 })).toBeNull();
  });
});
