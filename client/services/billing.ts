type BillingPeriod = "yearly" | "monthly";

export interface BillingProduct {
  id: string;
  period: BillingPeriod;
  /** The recurring price, formatted by the store in the buyer's currency. */
  displayPrice: string;
}

export interface BillingStatus {
  active: boolean;
  /** The end of the latest paid period. Null without one, and always null on Google Play. */
  expiresAt: string | null;
}

/** A pending purchase waits for a parent or for a payment. Its approval arrives through `subscribe`. */
export type PurchaseResult =
  | { outcome: "purchased"; status: BillingStatus }
  | { outcome: "pending" }
  | { outcome: "canceled" };

export type BillingErrorCode = "canceled" | "offline" | "notAllowed" | "unavailable" | "failed";

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The store request failed with code "${code}"`, options);
  }
}

/** The platform's subscription store. Its methods reject with `BillingError`. */
export interface Billing {
  /** "the App Store" or "Google Play". */
  storeName: string;
  /** The store's page for changing or canceling a subscription. */
  managementUrl: string;
  /** Resolves with at least one product. */
  getProducts(): Promise<BillingProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May show the store's sign-in sheet, so it requires a user action. */
  restore(): Promise<BillingStatus>;
  getStatus(): Promise<BillingStatus>;
  /** Reports each purchase, restore, approval and renewal. Returns the function that removes `listener`. */
  subscribe(listener: (status: BillingStatus) => void): () => void;
}
