import type { ReactElement } from "react";

import { IconButton } from "../IconButton";
import { HStack } from "../Stack";

export interface StepButtonsProps {
  /** Completes the spoken labels, as in "Previous month". */
  unitName: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}

export function StepButtons({
  unitName,
  hasPrevious,
  hasNext,
  onStep,
}: StepButtonsProps): ReactElement {
  return (
    <HStack gap="sm">
      <IconButton
        icon="chevron-left"
        variant="tonal"
        accessibilityLabel={`Previous ${unitName}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-right"
        variant="tonal"
        accessibilityLabel={`Next ${unitName}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </HStack>
  );
}
