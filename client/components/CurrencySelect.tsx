import { memo, type ReactElement } from "react";

import { CURRENCY_CODES, getCurrency } from "@/domain/currencies";

import { Chip } from "./Chip";
import { Select } from "./Select";
import { showToast } from "./Toast";

interface CurrencySelectProps {
  value: string;
  onChange: (currency: string) => void;
  /** Makes the currency read-only. A press shows this text. */
  fixedMessage?: string;
}

const CURRENCY_OPTIONS = CURRENCY_CODES.map((code) => ({
  value: code,
  label: `${code} · ${getCurrency(code).name}`,
}));

export const CurrencySelect = memo(function CurrencySelect({
  value,
  onChange,
  fixedMessage,
}: CurrencySelectProps): ReactElement {
  if (fixedMessage !== undefined) {
    return (
      <Chip
        label={value}
        accessibilityLabel={`Currency, ${value}, fixed`}
        icon="lock"
        onPress={() => showToast({ tone: "info", message: fixedMessage })}
      />
    );
  }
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
