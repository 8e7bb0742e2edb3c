import { buildList } from "@test/builders";
import { expectNoText, expectText, flushUpdates, getControl, press } from "@test/interactions";
import { renderApp, type RenderOptions } from "@test/renderApp";

const journal = { lists: [buildList()] };
const START_PLUS = /^Start Plus/;
const UNLOCKED_HEADLINE = "You have Plus.";
const INACTIVE_STATUS = { active: false, expiresAt: null };

async function startPurchase(storeOutcome: string) {
  const app = await renderApp({ journal, route: ["Paywall"] });
  await app.setOption("Store", storeOutcome);
  await press(START_PLUS);
  return app;
}

function renderSubscription(options: Record<string, string>, overrides?: RenderOptions) {
  return renderApp({ journal, route: ["Subscription"], options, ...overrides });
}

describe("a purchase", () => {
  it("unlocks the tool that led to the paywall", async () => {
    await renderApp({ journal, route: ["Forecast"] });

    await press("See Plus", START_PLUS, "Continue");

    expectText("What this assumes");
  });

  it("confirms the payment when its status cannot be saved", async () => {
    const app = await renderApp({ journal, route: ["Paywall"] });
    await app.setOption("Storage", "writes fail");

    await press(START_PLUS);

    expectText(/^Plus is paid for/);
  });

  it("requests the selected plan", async () => {
    const app = await renderApp({ journal, route: ["Paywall"] });
    const purchase = jest.spyOn(app.services.billing, "purchase");

    await press("Monthly, $1.49 a month", "Start Plus for $1.49 a month");

    expect(purchase.mock.calls).toEqual([["monthly"]]);
  });

  it("returns to the offer without a message when canceled", async () => {
    await startPurchase("cancel");

    expect(getControl(START_PLUS)).not.toBeBusy();
    expectNoText(/^The store/);
  });

  it("shows a spinner until 15 s have passed", async () => {
    await startPurchase("slow");

    await flushUpdates(14_999);

    expect(getControl(START_PLUS)).toBeBusy();
  });

  it("shows the timeout message at 15 s", async () => {
    await startPurchase("slow");

    await flushUpdates(15_000);

    expectText(/^The store is taking a while/);
    expect(getControl(START_PLUS)).not.toBeBusy();
  });

  it("unlocks on a success that arrives after the timeout and after closing the paywall", async () => {
    const app = await startPurchase("slow");
    await flushUpdates(15_000);
    await press("Close");
    await app.navigate("Subscription");

    await flushUpdates(5000);

    expectText("Your Plus is active.");
  });

  it("needs a connection", async () => {
    await startPurchase("offline");

    expectText(/needs a connection/);
  });

  it("shows an error and stays locked when refused", async () => {
    await startPurchase("refusal");

    expectText(/^The store didn’t allow that/);
    expectNoText(UNLOCKED_HEADLINE);
  });

  it("stays locked while waiting for approval", async () => {
    await startPurchase("pending");

    expectText(/^Waiting for approval/);
    expectNoText(UNLOCKED_HEADLINE);
  });

  it("unlocks when the approval arrives", async () => {
    const app = await startPurchase("pending");

    await app.setOption("Plus", "active");

    expectText(UNLOCKED_HEADLINE);
  });
});

it("loads the prices on a retry after being offline", async () => {
  const app = await renderApp({ journal, route: ["Paywall"], options: { Network: "offline" } });
  await app.setOption("Network", "online");

  await press("Try again");

  expectText("Start Plus for $9.99 a year");
});

describe("restore", () => {
  it("unlocks a subscription that the launch query missed", async () => {
    const app = await renderSubscription({ Plus: "active", Store: "offline" });
    await app.setOption("Store", "success");

    await press(/^Restore purchase/);

    expectText("Your Plus is active.");
  });

  it("says when the account has no subscription", async () => {
    await renderSubscription({});

    await press(/^Restore purchase/);

    expectText(/^No active Plus found/);
  });
});

describe("the status", () => {
  it("is not written on a fresh install", async () => {
    const app = await renderApp();

    await expect(app.storage.getAllKeys()).resolves.toEqual([]);
  });

  it("locks an open tool on expiry", async () => {
    const app = await renderApp({ journal, route: ["Forecast"], options: { Plus: "active" } });

    await app.setOption("Plus", "ended");

    expectText("Your Plus has ended.");
  });

  it("is queried on resume", async () => {
    const app = await renderSubscription({ Plus: "active" });
    jest.spyOn(app.services.billing, "getStatus").mockResolvedValue(INACTIVE_STATUS);

    await app.setLifecycleState("active");

    expectText("Your Plus has ended.");
  });

  it.each(["Store", "Network"])("stays active while the %s option is offline", async (name) => {
    await renderSubscription(
      { Plus: "ended", [name]: "offline" },
      { settings: { plusActive: true, hasHadPlus: true } },
    );

    expectText("Your Plus is active.");
  });

  it("ignores a query that began before a purchase and resolves after it", async () => {
    await renderApp({
      journal,
      route: ["Paywall"],
      prepareServices: ({ billing }) =>
        jest
          .spyOn(billing, "getStatus")
          .mockImplementation(
            () => new Promise((resolve) => setTimeout(resolve, 1000, INACTIVE_STATUS)),
          ),
    });
    await press(START_PLUS);

    await flushUpdates(1000);

    expectText(UNLOCKED_HEADLINE);
  });
});

it("opens the store's page for canceling", async () => {
  const app = await renderSubscription({ Plus: "active" });

  await press(/^Manage or cancel/);

  expect(app.services.linkOpener.openedUrls).toEqual([
    "https://apps.apple.com/account/subscriptions",
  ]);
});
