import { buildList } from "@test/builders";

import { buildLongHistory } from "../../dev/samples/longHistory";
import type { AppDriver } from "../support/AppDriver";
import { defineScene } from "../support/scenes";

const TYPICAL = { sample: "Typical" } as const;
const EDGE_CASES = { sample: "Edge cases" } as const;
const NO_LISTS = { journal: {} };
const NO_ENTRIES = { journal: { lists: [buildList()] } };
const FIVE_YEARS = { journal: buildLongHistory("2027-01-14", 1826) };
const PLUS = { options: { Plus: "active" } };

function openTab(screen: string, ...controlNames: (string | RegExp)[]) {
  return async (app: AppDriver) => {
    await app.navigate("Tabs", { screen });
    await app.press(...controlNames);
  };
}

function openScreen(name: string, ...controlNames: (string | RegExp)[]) {
  return async (app: AppDriver) => {
    await app.navigate(name);
    await app.press(...controlNames);
  };
}

defineScene("calendar", TYPICAL, openTab("Calendar", /^Wednesday 13 January/));
defineScene(
  "calendar-all-lists",
  { ...TYPICAL, options: { Region: "Germany" } },
  openTab("Calendar", /^List,/, "All lists", /^Friday 1 January/),
);
defineScene("calendar-list-picker", EDGE_CASES, openTab("Calendar", /^List,/));
defineScene("calendar-long", EDGE_CASES, openTab("Calendar"));
defineScene("calendar-archived", EDGE_CASES, openTab("Calendar", /^List,/, /^Last summer/));
defineScene("calendar-future", TYPICAL, openTab("Calendar", "Next month"));
defineScene("calendar-no-lists", NO_LISTS, openTab("Calendar"));

defineScene("insights", TYPICAL, openTab("Insights"));
defineScene("insights-week", TYPICAL, openTab("Insights", /^Dates,/, /^This week/));
defineScene("insights-five-years", FIVE_YEARS, openTab("Insights", /^Dates,/, /^All time/));
defineScene("insights-long", EDGE_CASES, openTab("Insights"));
defineScene("insights-range-picker", TYPICAL, openTab("Insights", /^Dates,/));
defineScene("insights-custom-range", TYPICAL, openTab("Insights", /^Dates,/, "Pick dates"));
defineScene("insights-no-spending", NO_ENTRIES, openTab("Insights"));
defineScene("insights-not-started", EDGE_CASES, openTab("Insights", /^List,/, "Next term"));
defineScene("insights-no-lists", NO_LISTS, openTab("Insights"));

defineScene("year-in-view", { ...FIVE_YEARS, ...PLUS }, openScreen("YearInView", "Previous year"));
defineScene("year-in-view-long", { ...EDGE_CASES, ...PLUS }, openScreen("YearInView"));
defineScene("year-in-view-no-lists", { ...NO_LISTS, ...PLUS }, openScreen("YearInView"));
defineScene("year-in-view-locked", TYPICAL, openScreen("YearInView"));

defineScene("money-story", { ...TYPICAL, ...PLUS }, openScreen("MoneyStory"));
defineScene(
  "money-story-error",
  { ...EDGE_CASES, options: { Plus: "active", PDF: "fails" } },
  openScreen("MoneyStory", "Share PDF"),
);
defineScene(
  "money-story-pending",
  { ...NO_ENTRIES, options: { Plus: "active", PDF: "slow" } },
  openScreen("MoneyStory", "Share PDF"),
);
defineScene("money-story-no-lists", { ...NO_LISTS, ...PLUS }, openScreen("MoneyStory"));
defineScene("money-story-locked", TYPICAL, openScreen("MoneyStory"));
