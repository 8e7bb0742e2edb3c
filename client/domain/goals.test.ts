import { buildContribution, buildGoal, buildId, GOAL_ID, US_LOCALE } from "@test/builders";

import { describeGoalProgress, getMilestoneLabel } from "./format/goalText";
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
