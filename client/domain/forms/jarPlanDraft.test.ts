import { getJarNameErrors } from "./jarPlanDraft";

describe("getJarNameErrors", () => {
  it("rejects a blank name and a repeated name", () => {
    expect(getJarNameErrors(["Save", " ", "save "])).toEqual([
      null,
      "Give it a name.",
      "Another jar has that name.",
    ]);
  });
});
