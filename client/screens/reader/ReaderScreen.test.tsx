import { screen } from "@testing-library/react-native";

import { GUIDES, LESSONS } from "@/content/catalog";
import type { Journal } from "@/domain/schemas/journal";
import { navigationRef } from "@/navigation/routes";
import { buildId, buildList, buildProgress } from "@test/builders";
import { expectText, fillField, getControl, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";

const list = buildList();

function openReader(contentId: string, pageNumber: number, journal: Partial<Journal> = {}) {
  return renderApp({
    journal: { progress: [buildProgress({ contentId, pagesSeen: pageNumber })], ...journal },
    route: ["Reader", { contentId }],
  });
}

function openFinishStep(contentId: string, lists = [list]) {
  return renderApp({
    journal: { lists, progress: [buildProgress({ contentId, pagesSeen: 100, completed: true })] },
    route: ["Reader", { contentId }],
  });
}

describe("reading", () => {
  it("shows prices in the first list's currency", async () => {
    await openReader("sleep-on-it-first", 1, { lists: [buildList({ currency: "JPY" })] });

    expectText(/^It costs ¥1,800\./);
  });

  it("shows prices in the region's currency without a list", async () => {
    await renderApp({
      journal: {},
      options: { Region: "UK" },
      route: ["Reader", { contentId: "sleep-on-it-first" }],
    });

    expectText(/^It costs £18\./);
  });

  it("saves the page after going back", async () => {
    const app = await openReader("sleep-on-it-first", 3);

    await press("Previous page");

    expect((await app.readJournal()).progress).toMatchObject([{ pagesSeen: 2 }]);
  });

  it("opens the next page despite a failed save, and reports the failure", async () => {
    const app = await openReader("sleep-on-it-first", 1);
    app.storage.failsWrites = true;

    await press("Next");

    expectText("By Wednesday, you have questions.");
    expectText(/^That didn’t save/);
  });

  it("requires an answer before the next page", async () => {
    await openReader("sleep-on-it-first", 5);

    expect(getControl("Next")).toBeDisabled();
  });

  it("explains an option that is pressed after the first answer", async () => {
    await openReader("sleep-on-it-first", 5);

    await press("4 weeks", "5 weeks, right answer");

    expectText(/^That’s it\. \$20 ÷ \$4 = 5\./);
  });

  it("restores the first answer after a restart", async () => {
    const app = await openReader("sleep-on-it-first", 5);
    await press("4 weeks", "5 weeks, right answer");

    await app.restart();
    await app.navigate("Reader", { contentId: "sleep-on-it-first" });

    expectText(/^Not quite\. Four weeks brings in \$16/);
  });

  it("completes a guide and shows the score", async () => {
    const app = await openReader("sleep-on-it-first", 5);

    await press("4 weeks", "Next", "Go ahead and buy it", "Finish");

    expectText(/^1 of 2 on the first try\./);
    expect((await app.readJournal()).progress).toMatchObject([{ kind: "guide", completed: true }]);
  });

  it("clears the answers and keeps the completed mark on starting again", async () => {
    const app = await openReader("sleep-on-it-first", 6);

    await press("Go ahead and buy it", "Finish", "Start again");

    const [{ pagesSeen, answers, completed }] = (await app.readJournal()).progress;
    expect({ pagesSeen, answers, completed }).toEqual({
      pagesSeen: 1,
      answers: {},
      completed: true,
    });
  });

  it("starts again midway after a confirmation", async () => {
    await openReader("sleep-on-it-first", 3);

    await press("Start again", "Go to the first page");

    expect(screen.getByLabelText("Page 1 of 6")).toBeOnTheScreen();
  });

  it("continues to the next lesson", async () => {
    await openFinishStep("needs-and-wants");

    await press("Next lesson, A plan that survives Friday");

    expect(screen.getByLabelText("Page 1 of 10")).toBeOnTheScreen();
  });
});

describe("activities", () => {
  it("updates a habit's yearly cost on a tap", async () => {
    await openReader("the-after-school-drink", 4);

    await press("Less: Times a week");

    expectText("$312");
  });

  it("explains an invalid amount", async () => {
    await openReader("sleep-on-it-first", 4);

    await fillField("Each week", "0");

    expectText("The amount needs to be more than 0.");
  });

  it("rounds the weeks to a goal up, in a scaled currency", async () => {
    await openReader("sleep-on-it-first", 4, { lists: [buildList({ currency: "KRW" })] });

    await fillField("Each week", "5,000");

    expectText("4 weeks");
    expectText("That covers it, with ₩2,000 to spare.");
  });

  it("changes the cheaper pack as a quantity is typed", async () => {
    await openReader("what-gems-really-cost", 5);

    await fillField("Big pack: gems", "250");

    expectText("“Small pack” costs less per gem.");
  });

  it("shows a job's loss", async () => {
    await openReader("name-your-price", 5);

    await fillField("Costs", "30");

    expectText("The costs are $4 more than the pay.");
  });

  it("decreases another percentage when one is increased", async () => {
    await openReader("a-spending-plan", 6);

    await press("More: Essentials");

    expectText("$11");
    expectText("25%");
  });

  it("names the expected category of a missorted item", async () => {
    await openReader("needs-and-wants", 6);

    await press("Want");

    expectText(/^More like “Need\.” Without it/);
  });

  it.each(["Need", "Want"])("accepts %s for an item in either category", async (category) => {
    await openReader("needs-and-wants", 6);

    await press("Need", "Want", "Need", category);

    expectText(/^Could be either\. It’s a need if/);
  });
});

describe("Try it", () => {
  const listId = list.id;
  const expectedRoutes = {
    addPurchase: { name: "EntryEditor", params: { listId } },
    addTopUp: { name: "EntryEditor", params: { listId, preset: { type: "topup" } } },
    addNote: { name: "EntryEditor", params: { listId, preset: { type: "note" } } },
    checkPurchase: { name: "CheckPurchase", params: { listId } },
    openJars: { name: "Jars", params: { listId } },
    openHistory: { name: "History", params: { listId } },
    openInsights: { name: "Insights", params: { listId } },
    openCalendar: { name: "Calendar", params: { listId } },
    editList: { name: "ListEditor", params: { listId } },
    matchWallet: { name: "MatchWallet", params: { listId } },
    createGoal: { name: "GoalEditor" },
  };
  const contentByAction = new Map(
    [...GUIDES, ...LESSONS].map((content) => [content.tryIt.action, content]),
  );

  it.each([...contentByAction])("opens the screen for %s", async (action, content) => {
    await openFinishStep(content.id);

    await press(content.tryIt.label);

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoutes[action]);
  });

  it("closes the reader when the action opens a tab", async () => {
    await openFinishStep("pass-or-single-ticket");

    await press("Open my calendar");

    expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual(["Tabs"]);
  });

  it("asks which of several lists to use", async () => {
    await openFinishStep("the-missing-money", [
      list,
      buildList({ id: buildId(900), name: "Lunch" }),
    ]);

    await press("Match my wallet", "Lunch");

    expect(navigationRef.getCurrentRoute()?.params).toEqual({ listId: buildId(900) });
  });

  it("offers a new list when there is none, and returns afterward", async () => {
    const app = await openFinishStep("the-missing-money", []);

    await press("Match my wallet", "Create a list");
    await fillField("Allowance", "20");
    await press("Save list", "Match my wallet");

    expect(app.getRouteName()).toBe("MatchWallet");
  });
});
