import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useIsCompact } from "@/hooks/useIsCompact";

import { AppText } from "./AppText";
import { ProgressBar } from "./ProgressBar";
import { HStack, VStack } from "./Stack";

interface LabeledBarProps {
  label: string;
  value: string;
  fillRatio: number;
  color: string;
}

export function LabeledBar({ label, value, fillRatio, color }: LabeledBarProps): ReactElement {
  const isCompact = useIsCompact();

  return (
    <VStack gap="xs" accessible>
      <HStack wrap gap="xs" justify="space-between" align="baseline">
        <AppText variant="bodyStrong" style={isCompact && styles.fullWidth}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {value}
        </AppText>
      </HStack>
      <ProgressBar fillRatio={fillRatio} color={color} />
    </VStack>
  );
}

const styles = StyleSheet.create({ fullWidth: { width: "100%" } });
