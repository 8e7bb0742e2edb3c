import { useCallback } from "react";
import { shallowEqual } from "react-redux";

import { showToast } from "@/components/Toast";
import { useAppStore } from "@/hooks/useAppStore";
import { useChangeSettings } from "@/hooks/useSettings";
import type { BillingStatus } from "@/services/billing";

/** Returns a function that commits the store's status if it changed, and resolves with false on failure. */
export function useSaveBillingStatus(): (status: BillingStatus) => Promise<boolean> {
  const store = useAppStore();
  const changeSettings = useChangeSettings();

  return useCallback(
    async ({ active, expiresAt }) => {
      const { plusActive, plusExpiresAt, hasHadPlus } = store.getState().settings;
      const changes = {
        plusActive: active,
        plusExpiresAt: expiresAt,
        hasHadPlus: hasHadPlus || active || expiresAt !== null,
      };
      if (shallowEqual(changes, { plusActive, plusExpiresAt, hasHadPlus })) return true;
      const isSaved = await changeSettings(changes);
      if (!isSaved && active) {
        showToast({
          tone: "error",
          message: "Plus is paid for. Free up some space on your phone, then reopen Tuckjar.",
        });
      }
      return isSaved;
    },
    [changeSettings, store],
  );
}
