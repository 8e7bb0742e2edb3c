import { memo, type ReactElement } from "react";

import { CURRENCY_CODES, getCurrency } from "@/domain/currencies";

import { Chip } from "./Chip";
import { Select } from "./Select";

interface CurrencySelectProps {
  value: string;
  onChange: (currency: string) => void;
}

const CURRENCY_OPTIONS = CURRENCY_CODES.map((code) => ({
  value: code,
  label: `${code} · ${getCurrency(code).name}`,
}));

export const CurrencySelect = memo(function CurrencySelect({
  value,
  onChange,
}: CurrencySelectProps): ReactElement {
  return (
    <Select
      title="Currency"
      options={CURRENCY_OPTIONS}
      value={value}
      onChange={onChange}
      renderTrigger={(openPicker) => (
        <Chip
          label={value}
          accessibilityLabel={`Currency, ${value}`}
          hasMenu
          onPress={openPicker}
        />
      )}
    />
  );
});
