import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";
import type { BillingStatus } from "@/services/billing";

import { useSaveBillingStatus } from "./useSaveBillingStatus";

/** Copies the store's status into the settings on launch, on resume and on each store update. */
export function PlusStatusSync(): null {
  const { appLifecycle, billing, networkMonitor } = useServices();
  const saveStatus = useSaveBillingStatus();

  useEffect(() => {
    let latestRequestId = 0;

    async function syncStatus(response: BillingStatus | Promise<BillingStatus>): Promise<void> {
      const requestId = ++latestRequestId;
      try {
        const status = await response;
        // Offline, both stores answer from a cache that may lack the latest renewal.
        if (!status.active && !(await networkMonitor.isOnline())) return;
        // A query that began before a purchase can resolve after it.
        if (requestId === latestRequestId) await saveStatus(status);
      } catch {
        // The last known status stands until a query succeeds.
      }
    }

    void syncStatus(billing.getStatus());
    const unsubscribeFromBilling = billing.subscribe(syncStatus);
    const unsubscribeFromLifecycle = appLifecycle.subscribe((state) => {
      if (state === "active") void syncStatus(billing.getStatus());
    });
    return () => {
      latestRequestId += 1;
      unsubscribeFromBilling();
      unsubscribeFromLifecycle();
    };
  }, [appLifecycle, billing, networkMonitor, saveStatus]);

  return null;
}
