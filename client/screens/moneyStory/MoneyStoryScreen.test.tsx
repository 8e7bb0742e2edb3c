import { buildList, buildPurchase } from "@test/builders";
import { expectNoText, expectText, flushUpdates, press } from "@test/interactions";
import { renderApp, type RenderOptions } from "@test/renderApp";

const JOURNAL = {
  lists: [buildList()],
  entries: [
    buildPurchase({ note: "Movie ticket", date: "2027-01-05" }),
    buildPurchase({ note: "Bubble tea", date: "2027-01-12", photoRefs: ["tea.jpg"] }),
  ],
};

function openStory({ options, settings }: RenderOptions = {}) {
  return renderApp({
    journal: JOURNAL,
    settings,
    options: { Plus: "active", ...options },
    route: ["MoneyStory"],
    prepareServices: ({ photoStore }) => photoStore.writeBase64("tea.jpg", "/9j/"),
  });
}

it("shares the chosen range with its photos", async () => {
  const app = await openStory();

  await press(/^Dates,/, /^This week/, "Share PDF");

  const [{ fileName, html }] = app.services.pdfRenderer.sharedPdfs;
  expect(fileName).toBe("Tuckjar-Pocket-money-Money-Story-2027-01-14.pdf");
  expect(html).toContain("Bubble tea");
  expect(html).toContain("data:image/jpeg;base64,/9j/");
  expect(html).not.toContain("Movie ticket");
});

it("prints a dark theme's story in its light counterpart", async () => {
  const app = await openStory({ settings: { theme: "midnight", followsSystemTheme: false } });

  await press("Share PDF");

  expect(app.services.pdfRenderer.sharedPdfs[0].html).toContain("#0B6A55");
});

it("reports a failure and succeeds on a retry", async () => {
  const app = await openStory({ options: { PDF: "fails" } });
  await press("Share PDF");
  expectText(/^The PDF couldn’t be made/);

  await app.setOption("PDF", "works");
  await press("Share PDF");

  expectNoText(/^The PDF couldn’t be made/);
  expect(app.services.pdfRenderer.sharedPdfs).toHaveLength(1);
});

it("shares nothing if the user leaves during rendering", async () => {
  const app = await openStory({ options: { PDF: "slow" } });

  await press("Share PDF", "Back");
  await flushUpdates(5000);

  expect(app.services.pdfRenderer.sharedPdfs).toHaveLength(0);
});

it.each([
  ["MoneyStory", "Share PDF"],
  ["YearInView", /spent in 2027/],
])("locks %s when Plus ends", async (routeName, unlockedText) => {
  const app = await renderApp({
    journal: JOURNAL,
    options: { Plus: "active" },
    route: [routeName],
  });
  expectText(unlockedText);

  await app.setOption("Plus", "ended");

  expectText("Your Plus has ended.");
  expectNoText(unlockedText);
});
