import { useCallback } from "react";
import { shallowEqual } from "react-redux";

import { useAppStore } from "@/hooks/useAppStore";
import { useChangeSettings } from "@/hooks/useSettings";
import type { BillingStatus } from "@/services/billing";

/** Returns a function that commits the store's status, if it differs from the stored one. */
export function useSaveBillingStatus(): (status: BillingStatus) => Promise<void> {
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
      if (shallowEqual(changes, { plusActive, plusExpiresAt, hasHadPlus })) return;
      await changeSettings(changes);
    },
    [changeSettings, store],
  );
}
