import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { HStack } from "@/components/Stack";
import { formatTransferRoute } from "@/domain/entryText";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import type { JarPlanForm } from "./useJarPlanForm";

/** Asks which jar takes over the balances of the jars that leave the plan. */
export function ClosingTransfers({ form }: { form: JarPlanForm }): ReactElement | null {
  const { list, draft, updateDraft, names, preview } = form;
  const { formatAmount } = useMoneyFormat(list.currency);

  if (!preview || preview.transfers.length === 0) return null;
  return (
    <Card isTinted>
      <AppText variant="title" role="heading">
        Two jars are closing. Which one takes over?
      </AppText>
      <ChipGroup>
        {names.map((name, jarIndex) => (
          <Chip
            key={jarIndex}
            label={name}
            accessibilityLabel={`${name} takes over`}
            isSelected={jarIndex === draft.settlementJarIndex}
            onPress={() => updateDraft({ settlementJarIndex: jarIndex })}
          />
        ))}
      </ChipGroup>
      {preview.transfers.map((transfer) => (
        <HStack key={transfer.id} accessible wrap gap="sm" justify="space-between">
          <AppText>{formatTransferRoute(transfer, preview.jars)}</AppText>
          <AppText variant="bodyStrong">{formatAmount(transfer.amountMinor)}</AppText>
        </HStack>
      ))}
    </Card>
  );
}
