import { addDays, toIsoDate, toLocalNoon } from "@/domain/dates";
import {
  BillingError,
  type Billing,
  type BillingProduct,
  type BillingStatus,
} from "@/services/billing";

import type { DevOptions } from "../DevOptions";
import { createFakeClock } from "./clock";

const PLUS_OPTION = "Plus";
/** Longer than the app's timeout, so that the answer arrives late. */
const SLOW_RESPONSE_MS = 20_000;

const PRODUCTS: BillingProduct[] = [
  { id: "yearly", period: "yearly", displayPrice: "$9.99" },
  { id: "monthly", period: "monthly", displayPrice: "$1.49" },
];

/**
 * "Plus" is the subscription that the store holds: "active" also approves a pending purchase, and
 * "ended" simulates expiry. "Store" is the outcome of the next request.
 */
export function createFakeBilling(options: DevOptions): Billing {
  const clock = createFakeClock(options);
  const getSubscription = options.defineOption(PLUS_OPTION, ["free", "active", "ended"]);
  const getOutcome = options.defineOption("Store", [
    "success",
    "cancel",
    "slow",
    "offline",
    "refusal",
    "pending",
  ]);
  let periodDayCount = 30;

  function readStatus(): BillingStatus {
    if (getSubscription() === "free") return { active: false, expiresAt: null };
    const active = getSubscription() === "active";
    const expirationDate = addDays(toIsoDate(clock.getNow()), active ? periodDayCount : -1);
    return { active, expiresAt: toLocalNoon(expirationDate).toISOString() };
  }

  function assertReachable(): void {
    if (getOutcome() === "offline") throw new BillingError("offline");
  }

  async function waitForResponse(): Promise<void> {
    assertReachable();
    if (getOutcome() === "refusal") throw new BillingError("notAllowed");
    if (getOutcome() === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  return {
    storeName: "the App Store",
    managementUrl: "https://apps.apple.com/account/subscriptions",
    async getProducts() {
      assertReachable();
      return PRODUCTS;
    },
    async purchase(productId) {
      await waitForResponse();
      if (getOutcome() === "cancel") return { outcome: "canceled" };
      if (getOutcome() === "pending") return { outcome: "pending" };
      periodDayCount = productId === "yearly" ? 365 : 30;
      options.setOption(PLUS_OPTION, "active");
      return { outcome: "purchased", status: readStatus() };
    },
    async restore() {
      await waitForResponse();
      if (getOutcome() === "cancel") throw new BillingError("canceled");
      return readStatus();
    },
    async getStatus() {
      assertReachable();
      return readStatus();
    },
    subscribe: (listener) =>
      options.subscribe((name) => {
        if (name === PLUS_OPTION) listener(readStatus());
      }),
  };
}
