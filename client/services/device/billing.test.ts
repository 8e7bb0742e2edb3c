import { createDeviceBilling } from "./billing";
import {
  requireStoreBillingModule,
  type StoreBillingModule,
  type StoreOffer,
  type StorePurchase,
} from "../../../modules/store-billing";

jest.mock("../../../modules/store-billing", () => ({ requireStoreBillingModule: jest.fn() }));

const YEARLY_ID = "app.tuckjar.plus.yearly";
const MONTHLY_ID = "app.tuckjar.plus.monthly";
const OFFERS: StoreOffer[] = [
  { productId: MONTHLY_ID, displayPrice: "1,49 €", offerId: null, offerToken: "monthly-token" },
  { productId: YEARLY_ID, displayPrice: "4,99 €", offerId: "trial", offerToken: "trial-token" },
  { productId: YEARLY_ID, displayPrice: "9,99 €", offerId: null, offerToken: "yearly-token" },
];

function buildStorePurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    productId: YEARLY_ID,
    token: "purchase-token",
    state: "entitled",
    isAcknowledged: true,
    expirationTime: null,
    ...overrides,
  };
}

function buildNativeError(code: string) {
  return Object.assign(new Error("The native call failed"), { code });
}

function createBilling(purchases: StorePurchase[] = []) {
  const nativeModule: jest.Mocked<StoreBillingModule> = {
    getOffers: jest.fn().mockResolvedValue(OFFERS),
    purchase: jest.fn().mockResolvedValue("completed"),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  jest.mocked(requireStoreBillingModule).mockReturnValue(nativeModule);
  return { nativeModule, billing: createDeviceBilling() };
}

describe("getProducts", () => {
  it("returns the regular price of each period", async () => {
    await expect(createBilling().billing.getProducts()).resolves.toEqual([
      { id: YEARLY_ID, period: "yearly", displayPrice: "9,99 €" },
      { id: MONTHLY_ID, period: "monthly", displayPrice: "1,49 €" },
    ]);
  });

  it("rejects when the store offers neither product", async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.getOffers.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toMatchObject({ code: "unavailable" });
  });
});

describe("getStatus", () => {
  it.each<Partial<StorePurchase>>([
    { state: "pending" },
    { state: "unverified" },
    { state: "inactive" },
    { productId: "app.tuckjar.other" },
  ])("grants nothing for a purchase with %j", async (fields) => {
    const { billing } = createBilling([buildStorePurchase(fields)]);

    await expect(billing.getStatus()).resolves.toEqual({ active: false, expiresAt: null });
  });

  it("is active in a grace period, after the expiration time", async () => {
    const { billing } = createBilling([
      buildStorePurchase({ expirationTime: Date.UTC(2020, 0, 1) }),
    ]);

    await expect(billing.getStatus()).resolves.toEqual({
      active: true,
      expiresAt: "2020-01-01T00:00:00.000Z",
    });
  });

  it("reports the latest expiration of an ended subscription", async () => {
    const { billing } = createBilling([
      buildStorePurchase({ state: "inactive", expirationTime: Date.UTC(2026, 5, 1) }),
      buildStorePurchase({ state: "inactive", expirationTime: Date.UTC(2026, 4, 1) }),
    ]);

    await expect(billing.getStatus()).resolves.toEqual({
      active: false,
      expiresAt: "2026-06-01T00:00:00.000Z",
    });
  });

  it("rejects instead of reporting inactive when the query fails", async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.getPurchases.mockRejectedValue(buildNativeError("PLAY_-1"));

    await expect(billing.getStatus()).rejects.toMatchObject({ code: "failed" });
  });

  it("acknowledges only verified, paid and unacknowledged purchases", async () => {
    const states = ["entitled", "inactive", "pending", "unverified"] as const;
    const { billing, nativeModule } = createBilling([
      buildStorePurchase(),
      ...states.map((state) => buildStorePurchase({ state, token: state, isAcknowledged: false })),
    ]);

    await billing.getStatus();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([["entitled"], ["inactive"]]);
  });

  it("is active even if the acknowledgement fails", async () => {
    const { billing, nativeModule } = createBilling([
      buildStorePurchase({ isAcknowledged: false }),
    ]);
    nativeModule.acknowledgePurchase.mockRejectedValue(buildNativeError("PLAY_12"));

    await expect(billing.getStatus()).resolves.toMatchObject({ active: true });
  });

  it("never shows the sign-in sheet", async () => {
    const { billing, nativeModule } = createBilling();

    await billing.getStatus();

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe("purchase", () => {
  it("passes the token of the regular offer", async () => {
    const { billing, nativeModule } = createBilling([buildStorePurchase()]);

    await billing.purchase(YEARLY_ID);

    expect(nativeModule.purchase).toHaveBeenCalledWith(YEARLY_ID, "yearly-token");
  });

  it("fails when a completed sheet leaves no verified entitlement", async () => {
    const { billing } = createBilling([buildStorePurchase({ state: "unverified" })]);

    await expect(billing.purchase(YEARLY_ID)).rejects.toMatchObject({ code: "failed" });
  });

  it("is pending when StoreKit's sheet says so", async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchase.mockResolvedValue("pending");

    await expect(billing.purchase(YEARLY_ID)).resolves.toEqual({ outcome: "pending" });
  });

  it("is pending when Google Play lists a pending purchase", async () => {
    const { billing } = createBilling([buildStorePurchase({ state: "pending" })]);

    await expect(billing.purchase(YEARLY_ID)).resolves.toEqual({ outcome: "pending" });
  });

  it.each([
    ["STOREKIT_CANCELED", "canceled"],
    ["PLAY_1", "canceled"],
    ["PLAY_7", "purchased"],
  ])("resolves the native code %s as %s", async (nativeCode, outcome) => {
    const { billing, nativeModule } = createBilling([buildStorePurchase()]);
    nativeModule.purchase.mockRejectedValue(buildNativeError(nativeCode));

    await expect(billing.purchase(YEARLY_ID)).resolves.toMatchObject({ outcome });
  });

  it.each([
    ["STOREKIT_NETWORK", "offline"],
    ["STOREKIT_NOT_ALLOWED", "notAllowed"],
    ["STOREKIT_UNKNOWN", "failed"],
    ["PLAY_3", "notAllowed"],
    ["PLAY_4", "unavailable"],
    ["PLAY_12", "offline"],
  ])("rejects the native code %s as %s", async (nativeCode, code) => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchase.mockRejectedValue(buildNativeError(nativeCode));

    await expect(billing.purchase(YEARLY_ID)).rejects.toMatchObject({ code });
  });
});

it("restores the purchases that a sync brings to the device", async () => {
  const { billing, nativeModule } = createBilling();
  nativeModule.syncPurchases.mockImplementation(async () => {
    nativeModule.getPurchases.mockResolvedValue([buildStorePurchase()]);
  });

  await expect(billing.restore()).resolves.toEqual({ active: true, expiresAt: null });
});

it("publishes the status after a store event", async () => {
  const { billing, nativeModule } = createBilling([buildStorePurchase()]);
  const publishedStatus = new Promise((resolve) => billing.subscribe(resolve));
  const [[, emitEvent]] = nativeModule.addListener.mock.calls;

  emitEvent();

  await expect(publishedStatus).resolves.toEqual({ active: true, expiresAt: null });
});
