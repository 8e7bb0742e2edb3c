import { buildContribution, buildGoal, US_LOCALE } from "@test/builders";

import {
  createContributionDraft,
  getDeletionError,
  resolveContributionDraft,
  type ContributionDraft,
} from "./contributionDraft";

const TODAY = "2027-01-14";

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

it("refuses a deletion that leaves a negative total", () => {
  expect(getDeletionError({ ...context, otherSavedMinor: -300 })).toBe(
    "You already took $3.00 of this out. Change or delete what you took out first.",
  );
});
