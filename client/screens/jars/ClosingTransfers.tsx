import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card, RowGroup } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { Row } from "@/components/Row";
import { SectionLabel } from "@/components/SectionLabel";
import { formatTransferRoute } from "@/domain/format/entryText";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import type { JarPlanForm } from "./useJarPlanForm";

/** Asks which jar settles the balances of the jars that leave the plan. */
export function SettlementJarPicker({ form }: { form: JarPlanForm }): ReactElement | null {
  const { list, draft, updateDraft, names, preview } = form;
  const removesJars = list.jarPlan === "five" && draft.plan === "three";

  // Transfers also arise when a five-jar plan was turned off earlier in the same period.
  if (!removesJars && !preview?.transfers.length) return null;
  return (
    <Card isTinted>
      <AppText variant="bodyStrong">
        Two jars are closing. Which jar takes over their money?
      </AppText>
      <ChipGroup>
        {names.map((name, jarIndex) => (
          <View key={jarIndex} style={styles.option}>
            <Chip
              label={name}
              accessibilityLabel={`${name} takes over`}
              isSelected={jarIndex === draft.settlementJarIndex}
              onPress={() => updateDraft({ settlementJarIndex: jarIndex })}
            />
          </View>
        ))}
      </ChipGroup>
    </Card>
  );
}

export function ClosingTransfers({
  form: { list, preview },
}: {
  form: JarPlanForm;
}): ReactElement | null {
  const { formatAmount } = useMoneyFormat(list.currency);

  if (!preview?.transfers.length) return null;
  return (
    <>
      <SectionLabel>Moved when you save</SectionLabel>
      <RowGroup>
        {preview.transfers.map((transfer) => (
          <Row
            key={transfer.id}
            label={formatTransferRoute(transfer, preview.jars)}
            value={formatAmount(transfer.amountMinor)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ option: { maxWidth: "100%" } });
