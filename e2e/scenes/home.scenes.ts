import { buildList, buildPurchase } from "@test/builders";

import { defineScene } from "../support/scenes";

defineScene("onboarding-welcome", {});
defineScene("onboarding-jars", {}, (app) => app.press("Next"));
defineScene("onboarding-disclaimer", {}, async (app) => {
  await app.press("Next");
  await app.getLabeled("Page 2 of 3").waitFor();
  await app.press("Next");
});

defineScene("home-empty", { journal: {} });
defineScene("home-typical", { sample: "Typical" });
defineScene("home-edge-cases", { sample: "Edge cases", settings: { theme: "mint" } });
defineScene("home-overspent", {
  journal: { lists: [buildList()], entries: [buildPurchase({ amountMinor: 4100 })] },
});
defineScene("home-not-started", { journal: { lists: [buildList({ startDate: "2027-02-01" })] } });
defineScene("home-only-archived", {
  journal: { lists: [buildList({ archived: true, archivedDate: "2027-01-05" })] },
});
