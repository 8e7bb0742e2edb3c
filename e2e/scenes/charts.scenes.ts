import { buildList, buildPurchase } from "@test/builders";

import { buildLongHistory } from "../../dev/samples/longHistory";
import { defineScene } from "../support/scenes";
import { openRoute, openTab } from "../support/sceneSteps";

const TYPICAL = { sample: "Typical" } as const;
const EDGE_CASES = { sample: "Edge cases" } as const;
const NO_LISTS = { journal: {} };
const NO_ENTRIES = { journal: { lists: [buildList()] } };
const FIVE_YEARS = { journal: buildLongHistory("2027-01-14", 1826) };
const PLUS = { options: { Plus: "active" } };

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
defineScene(
  "insights-empty-range",
  { journal: { lists: [buildList()], entries: [buildPurchase()] } },
  openTab("Insights", /^Dates,/, /^This week/),
);
defineScene("insights-archived", EDGE_CASES, openTab("Insights", /^List,/, /^Last summer/));
defineScene("insights-not-started", EDGE_CASES, openTab("Insights", /^List,/, "Next term"));

defineScene("year-in-view", { ...FIVE_YEARS, ...PLUS }, openRoute("YearInView", "Previous year"));
defineScene("year-in-view-long", { ...EDGE_CASES, ...PLUS }, openRoute("YearInView"));
defineScene(
  "year-in-view-month",
  { ...TYPICAL, ...PLUS },
  openRoute("YearInView", "Previous year", /^December/),
);
defineScene("year-in-view-locked", TYPICAL, openRoute("YearInView"));

defineScene("money-story", { ...TYPICAL, ...PLUS }, openRoute("MoneyStory"));
defineScene(
  "money-story-error",
  { ...EDGE_CASES, options: { Plus: "active", PDF: "fails" } },
  openRoute("MoneyStory", "Share PDF"),
);
defineScene(
  "money-story-pending",
  { ...NO_ENTRIES, options: { Plus: "active", PDF: "slow" } },
  openRoute("MoneyStory", "Share PDF"),
);
defineScene("money-story-locked", TYPICAL, openRoute("MoneyStory"));
