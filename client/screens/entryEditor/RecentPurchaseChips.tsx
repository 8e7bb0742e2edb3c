import { useMemo, type ReactElement } from "react";

import { Chip, ChipScroller } from "@/components/Chip";
import { toKeypadText } from "@/domain/forms/keypadInput";
import { getRecentPurchases } from "@/domain/forms/recentPurchases";
import { getPlanJars } from "@/domain/jars";
import type { Entry } from "@/domain/schemas/entry";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import type { EntryForm } from "./useEntryForm";

export function RecentPurchaseChips({ form }: { form: EntryForm }): ReactElement | null {
  const { list, jars, draft, updateDraft, otherEntries } = form;
  const { formatAmount } = useMoneyFormat(list.currency);
  const purchases = useMemo(() => getRecentPurchases(otherEntries), [otherEntries]);

  function repeatPurchase({ amountMinor, note, part, jarId }: Entry): void {
    const isJarInPlan = getPlanJars(list.jarPlan, jars).some(({ id }) => id === jarId);
    updateDraft({
      amountText: toKeypadText(amountMinor, list.currency),
      note,
      part,
      purchaseJarId: isJarInPlan ? jarId : draft.purchaseJarId,
    });
  }

  if (purchases.length === 0) return null;
  return (
    <ChipScroller>
      {purchases.map((purchase, index) => {
        const amountText = formatAmount(purchase.amountMinor);
        return (
          <Chip
            key={purchase.id}
            label={purchase.note}
            suffix={amountText}
            accessibilityLabel={`Repeat ${purchase.note} ${amountText}`}
            icon={index === 0 ? "rotate-ccw" : undefined}
            onPress={() => repeatPurchase(purchase)}
          />
        );
      })}
    </ChipScroller>
  );
}
