import { Platform } from "react-native";

import {
  requireStoreBillingModule,
  type StoreOffer,
  type StorePurchase,
} from "../../../modules/store-billing";
import {
  BillingError,
  type Billing,
  type BillingErrorCode,
  type BillingProduct,
  type BillingStatus,
  type PurchaseResult,
} from "../billing";

const PRODUCTS = [
  { id: "app.tuckjar.plus.yearly", period: "yearly" },
  { id: "app.tuckjar.plus.monthly", period: "monthly" },
] as const;
const PRODUCT_IDS: string[] = PRODUCTS.map(({ id }) => id);

// The number in a `PLAY_` code is a `BillingClient.BillingResponseCode`.
const ITEM_ALREADY_OWNED_CODE = "PLAY_7";
const ERROR_CODE_BY_NATIVE_CODE: Partial<Record<string, BillingErrorCode>> = {
  STOREKIT_CANCELED: "canceled",
  STOREKIT_NETWORK: "offline",
  STOREKIT_NOT_ALLOWED: "notAllowed",
  STOREKIT_UNAVAILABLE: "unavailable",
  "PLAY_-2": "unavailable", // FEATURE_NOT_SUPPORTED
  PLAY_1: "canceled", // USER_CANCELED
  PLAY_2: "offline", // SERVICE_UNAVAILABLE
  PLAY_3: "notAllowed", // BILLING_UNAVAILABLE
  PLAY_4: "unavailable", // ITEM_UNAVAILABLE
  PLAY_12: "offline", // NETWORK_ERROR
};

function getNativeCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

function getErrorCode(error: unknown): BillingErrorCode {
  return ERROR_CODE_BY_NATIVE_CODE[getNativeCode(error)] ?? "failed";
}

function throwBillingError(error: unknown): never {
  if (error instanceof BillingError) throw error;
  throw new BillingError(getErrorCode(error), { cause: error });
}

/** Trials and discounts are skipped, so the price on the paywall is the price of every period. */
function findRegularOffer(offers: StoreOffer[], productId: string): StoreOffer | undefined {
  return offers.find((offer) => offer.productId === productId && !offer.offerId);
}

function requiresAcknowledgement({ state, isAcknowledged }: StorePurchase): boolean {
  return !isAcknowledged && (state === "entitled" || state === "inactive");
}

function toStatus(purchases: StorePurchase[]): BillingStatus {
  const active = purchases.some(({ state }) => state === "entitled");
  const expirationTime = Math.max(
    0,
    ...purchases
      .filter(({ state }) => state === (active ? "entitled" : "inactive"))
      .map((purchase) => purchase.expirationTime ?? 0),
  );
  return { active, expiresAt: expirationTime > 0 ? new Date(expirationTime).toISOString() : null };
}

function getStoreDetails(): Pick<Billing, "storeName" | "managementUrl"> {
  return Platform.OS === "ios"
    ? { storeName: "the App Store", managementUrl: "https://apps.apple.com/account/subscriptions" }
    : {
        storeName: "Google Play",
        managementUrl: "https://play.google.com/store/account/subscriptions",
      };
}

export function createDeviceBilling(): Billing {
  const nativeModule = requireStoreBillingModule();
  const listeners = new Set<(status: BillingStatus) => void>();

  async function queryPurchases(): Promise<StorePurchase[]> {
    const purchases = (await nativeModule.getPurchases()).filter(({ productId }) =>
      PRODUCT_IDS.includes(productId),
    );
    // A failed acknowledgement must not withhold a paid subscription. The next query repeats it.
    void Promise.allSettled(
      purchases
        .filter(requiresAcknowledgement)
        .map(({ token }) => nativeModule.acknowledgePurchase(token)),
    );
    return purchases;
  }

  function publishStatus(purchases: StorePurchase[]): BillingStatus {
    const status = toStatus(purchases);
    listeners.forEach((listener) => listener(status));
    return status;
  }

  async function getProducts(): Promise<BillingProduct[]> {
    const offers = await nativeModule.getOffers(PRODUCT_IDS);
    const products = PRODUCTS.flatMap((product) => {
      const offer = findRegularOffer(offers, product.id);
      return offer ? [{ ...product, displayPrice: offer.displayPrice }] : [];
    });
    if (products.length === 0) throw new BillingError("unavailable");
    return products;
  }

  async function purchaseProduct(productId: string): Promise<PurchaseResult> {
    const offer = findRegularOffer(await nativeModule.getOffers([productId]), productId);
    if (!offer) throw new BillingError("unavailable");

    try {
      const sheetResult = await nativeModule.purchase(productId, offer.offerToken);
      if (sheetResult === "pending") return { outcome: "pending" };
    } catch (error) {
      if (getErrorCode(error) === "canceled") return { outcome: "canceled" };
      if (getNativeCode(error) !== ITEM_ALREADY_OWNED_CODE) throw error;
    }

    // Only the store's list of entitlements grants Plus. The sheet's result does not.
    const purchases = await queryPurchases();
    const status = publishStatus(purchases);
    if (status.active) return { outcome: "purchased", status };
    if (purchases.some(({ state }) => state === "pending")) return { outcome: "pending" };
    throw new BillingError("failed");
  }

  nativeModule.addListener("onPurchasesChanged", () => {
    // After a failed query the last status stands, and the next resume queries again.
    queryPurchases().then(publishStatus, () => undefined);
  });

  return {
    ...getStoreDetails(),
    getProducts: () => getProducts().catch(throwBillingError),
    purchase: (productId) => purchaseProduct(productId).catch(throwBillingError),
    restore: () =>
      nativeModule.syncPurchases().then(queryPurchases).then(publishStatus, throwBillingError),
    getStatus: () => queryPurchases().then(toStatus, throwBillingError),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
