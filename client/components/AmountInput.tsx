import type { ReactElement } from "react";

import { useLocale } from "@/context/DeviceSettingsContext";
import { formatPlainAmount, getCurrencyAffixes } from "@/domain/format/moneyFormat";

import { AppText } from "./AppText";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { HStack } from "./Stack";

const MAX_TEXT_LENGTH = 40;

/** A text input for an amount. The symbol always leads, so that it stays next to the digits. */
export function AmountInput({
  currency,
  variant = "headline",
  ...props
}: AppTextInputProps & { currency: string }): ReactElement {
  const locale = useLocale();
  const { prefix, suffix } = getCurrencyAffixes(currency, locale);
  const hasOwnSymbol = /\p{Sc}/u.test(props.value ?? "");

  return (
    <HStack fill>
      {!hasOwnSymbol && (
        <AppText variant={variant} aria-hidden>
          {prefix || `${suffix.trim()}\u00a0`}
        </AppText>
      )}
      <AppTextInput
        variant={variant}
        inputMode="decimal"
        maxLength={MAX_TEXT_LENGTH}
        placeholder={formatPlainAmount(0, currency, locale.decimalSeparator)}
        selectTextOnFocus
        {...props}
      />
    </HStack>
  );
}
