import { useServices } from "@/context/ServicesContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useExternalActivity } from "@/hooks/useExternalActivity";

import type { StoreNotice } from "./storeNotices";
import { useSaveBillingStatus } from "./useSaveBillingStatus";
import { useStoreRequest } from "./useStoreRequest";

type RequestName = "purchase" | "restore";

interface PurchaseActions {
  activeRequestName: RequestName | null;
  notice: StoreNotice | null;
  purchaseProduct: (productId: string) => Promise<void>;
  restorePurchase: () => Promise<void>;
}

const PENDING_NOTICE: StoreNotice = {
  tone: "info",
  message:
    "Waiting for approval. Plus unlocks by itself once it’s approved, so you can close this.",
};

export function usePurchaseActions(): PurchaseActions {
  const { billing } = useServices();
  const runExternalActivity = useExternalActivity();
  const saveStatus = useSaveBillingStatus();
  const { activeRequestName, notice, runRequest } = useStoreRequest<RequestName>();
  // `Notice` announces only warnings and errors.
  useAnnouncement(notice?.tone === "info" || notice?.tone === "success" ? notice.message : null);

  function purchaseProduct(productId: string): Promise<void> {
    return runRequest({
      name: "purchase",
      timeoutMessage:
        "The store is taking a while. If the purchase goes through, Plus unlocks by itself.",
      async callStore() {
        const result = await runExternalActivity(() => billing.purchase(productId));
        if (result.outcome === "purchased") await saveStatus(result.status);
        return result.outcome === "pending" ? PENDING_NOTICE : null;
      },
    });
  }

  function restorePurchase(): Promise<void> {
    return runRequest({
      name: "restore",
      timeoutMessage: "The store is taking a while. If it finds your Plus, it unlocks by itself.",
      async callStore() {
        const status = await runExternalActivity(() => billing.restore());
        if (!(await saveStatus(status)) && status.active) return null;
        return status.active
          ? { tone: "success", message: "Your Plus is restored." }
          : {
              tone: "info",
              message: `No active Plus found. Check that ${billing.storeName} is signed in to the account that paid.`,
            };
      },
    });
  }

  return { activeRequestName, notice, purchaseProduct, restorePurchase };
}
