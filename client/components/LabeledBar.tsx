import type { ReactElement } from "react";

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
  return (
    <VStack gap="xs" accessible>
      <HStack wrap gap="xs" justify="space-between" align="baseline">
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {value}
        </AppText>
      </HStack>
      <ProgressBar fillRatio={fillRatio} color={color} />
    </VStack>
  );
}
