import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/Card";
import { SectionLabel } from "@/components/SectionLabel";
import { HStack, VStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import type { Example } from "@/content/schema";
import { useIsCompact } from "@/hooks/useIsCompact";

export function ExampleCard({ example }: { example: Example }): ReactElement {
  const isCompact = useIsCompact();
  const RowStack = isCompact ? VStack : HStack;

  return (
    <RowGroup>
      <SectionLabel style={styles.row}>{example.title}</SectionLabel>
      {example.rows.map(({ label, calculation, value, isTotal }, index) => (
        <RowStack key={index} accessible gap={isCompact ? "xs" : "md"} style={styles.row}>
          <VStack fill={!isCompact}>
            <AppText variant={isTotal ? "bodyStrong" : "body"}>{label}</AppText>
            {calculation !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {calculation}
              </AppText>
            )}
          </VStack>
          <AppText variant="title" color={isTotal ? "accent" : "textPrimary"}>
            {value}
          </AppText>
        </RowStack>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
