import { US_LOCALE } from "@test/builders";

import {
  changeSplitMode,
  createSplitDraft,
  DEFAULT_SPLIT_DRAFT,
  resolveSplitDraft,
} from "./splitDraft";

function buildContext(allowanceMinor: number) {
  return { allowanceMinor, currency: "USD", locale: US_LOCALE };
}

it("scales a stored split of whole percentages with a raise", () => {
  const draft = createSplitDraft([1000, 500, 500], buildContext(2000));

  expect(resolveSplitDraft(draft, buildContext(3000)).amounts).toEqual([1500, 750, 750]);
});

it("keeps any other stored split and reports the difference", () => {
  const draft = createSplitDraft([1234, 566, 200], buildContext(2000));

  expect(resolveSplitDraft(draft, buildContext(2500)).errorMessage).toBe(
    "That adds up to $20.00. Add $5.00.",
  );
});

it("treats a blank amount as 0", () => {
  const draft = { ...DEFAULT_SPLIT_DRAFT, texts: ["20", "", " "] };

  expect(resolveSplitDraft(draft, buildContext(2000))).toMatchObject({
    amounts: [2000, 0, 0],
    errorMessage: null,
  });
});

it("converts typed amounts to percentages", () => {
  const draft = { ...DEFAULT_SPLIT_DRAFT, texts: ["12", "6", "2"] };

  expect(changeSplitMode(draft, "percent", buildContext(2000)).texts).toEqual(["60", "30", "10"]);
});
