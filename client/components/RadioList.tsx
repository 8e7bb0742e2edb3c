import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { RowGroup } from "./Card";
import { Icon } from "./Icon";
import { Row } from "./Row";

export interface Option<T> {
  value: T;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface RadioListProps<T> {
  accessibilityLabel: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
}

export function RadioList<T extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: RadioListProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      <RowGroup>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <Row
            key={optionValue}
            {...rowProps}
            role="radio"
            aria-checked={optionValue === value}
            onPress={() => onChange(optionValue)}
            trailing={
              optionValue === value ? (
                <Icon name="check-circle" color="accent" />
              ) : (
                <Icon name="circle" color="textSecondary" />
              )
            }
          />
        ))}
      </RowGroup>
    </View>
  );
}
