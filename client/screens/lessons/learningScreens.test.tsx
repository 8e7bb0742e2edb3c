import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { buildProgress } from "@test/builders";
import {
  expectNoText,
  expectText,
  fillField,
  flushUpdates,
  getControl,
  press,
} from "@test/interactions";
import { renderApp } from "@test/renderApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

async function pressByRole(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

describe("Saving ideas", () => {
  it("filters the grid by topic", async () => {
    await renderApp({ journal: {}, route: ["SavingIdeas"] });

    await pressByRole("checkbox", "Food");

    expectText("Track your pizza");
    expectNoText("Sleep on it first");
  });

  it("leads from no results back to every guide", async () => {
    await renderApp({ journal: {}, route: ["SavingIdeas"] });
    await fillField("Search ideas", "submarine");

    await press("Show all ideas");

    expectText("Sleep on it first");
  });
});

describe("Lessons", () => {
  const journal = {
    progress: [
      buildProgress({
        contentId: "surprises-and-scams",
        kind: "lesson",
        pagesSeen: 11,
        completed: true,
      }),
    ],
  };
  const sourceUrl = "https://www.consumerfinance.gov/consumer-tools/fraud/";

  async function pressSourceLink() {
    await pressByRole("tab", "Lessons");
    await press(/^Surprises and scams,/, "Fraud and scams");
  }

  it("marks and counts the completed lessons", async () => {
    await renderApp({ journal });

    await pressByRole("tab", "Lessons");

    expectText("One down, five to go.");
    expect(getControl("Surprises and scams, lesson 6, Done")).toBeOnTheScreen();
  });

  it("opens a source in the in-app browser", async () => {
    const app = await renderApp({ journal });

    await pressSourceLink();

    expect(app.services.linkOpener.openedUrls).toEqual([sourceUrl]);
  });

  it("offers to copy a source link while offline", async () => {
    const app = await renderApp({ journal, options: { Network: "offline" } });

    await pressSourceLink();
    await press("Copy link");

    expect(setStringAsync).toHaveBeenLastCalledWith(sourceUrl);
    expect(app.services.linkOpener.openedUrls).toEqual([]);
  });

  it("reports a browser that fails to open", async () => {
    const app = await renderApp({ journal });
    jest
      .spyOn(app.services.linkOpener, "openInAppBrowser")
      .mockRejectedValue(new Error("No browser"));

    await pressSourceLink();

    expectText("That page didn’t open.");
  });
});

describe("Quotes", () => {
  it("copies today's quote with its author and source", async () => {
    await renderApp({ journal: {}, today: "2027-01-01", route: ["Quotes"] });

    await press("Copy today’s quote");

    expect(setStringAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(
        /^“Seek not proud riches.*”\nFrancis Bacon, Essays, “Of Riches” \(1625\)$/,
      ),
    );
  });

  it("reports a failed copy", async () => {
    await renderApp({ journal: {}, route: ["Quotes"] });
    jest.mocked(setStringAsync).mockRejectedValueOnce(new Error("Clipboard unavailable"));

    await press("Copy today’s quote");

    expectText("That didn’t copy. Try again.");
  });
});
