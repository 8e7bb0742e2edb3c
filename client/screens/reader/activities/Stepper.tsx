import type { ReactElement } from "react";

import { playLightHaptic } from "@/components/haptics";
import { IconButton } from "@/components/IconButton";
import { HStack } from "@/components/Stack";

export interface StepperRange {
  value: number;
  setValue: (value: number) => void;
  step: number;
  min: number;
  max: number;
}

export function Stepper({ label, range }: { label: string; range: StepperRange }): ReactElement {
  const { value, setValue, step, min, max } = range;

  function changeValue(delta: number): void {
    playLightHaptic();
    setValue(value + delta);
  }

  return (
    <HStack gap="sm">
      <IconButton
        icon="minus"
        variant="tonal"
        accessibilityLabel={`Less: ${label}`}
        disabled={value - step < min}
        onPress={() => changeValue(-step)}
      />
      <IconButton
        icon="plus"
        variant="tonal"
        accessibilityLabel={`More: ${label}`}
        disabled={value + step > max}
        onPress={() => changeValue(step)}
      />
    </HStack>
  );
}
