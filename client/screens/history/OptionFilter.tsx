import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import { useOptionPicker } from "@/components/useOptionPicker";

interface OptionFilterProps<T extends string> {
  name: string;
  values: readonly T[];
  labels: Record<T, string>;
  value: T | undefined;
  onChange: (value: T | undefined) => void;
}

const ANY_VALUE = "any";

/** A chip that restricts the results to one of `values`. */
export function OptionFilter<T extends string>({
  name,
  values,
  labels,
  value,
  onChange,
}: OptionFilterProps<T>): ReactElement {
  const pickOption = useOptionPicker();

  async function handlePress(): Promise<void> {
    const selectedValue = await pickOption<string>({
      title: `Which ${name.toLowerCase()}?`,
      options: [
        { value: ANY_VALUE, label: `Any ${name.toLowerCase()}` },
        ...values.map((option) => ({ value: option, label: labels[option] })),
      ],
      value: value ?? ANY_VALUE,
    });
    if (selectedValue) onChange(values.find((option) => option === selectedValue));
  }

  return (
    <Chip
      label={value ? labels[value] : name}
      accessibilityLabel={`${name}, ${value ? labels[value] : "any"}`}
      isSelected={value !== undefined}
      hasMenu
      onPress={handlePress}
    />
  );
}
