import { useState } from "react";

import { useLocale } from "@/context/DeviceSettingsContext";
import { formatPlainAmount } from "@/domain/format/moneyFormat";
import { validateAmount } from "@/domain/forms/amountValidation";
import { MAX_QUANTITY, validateQuantity } from "@/domain/learning/activities";
import { scaleExamplePrice } from "@/domain/learning/examplePrices";
import { MAX_AMOUNT_MINOR } from "@/domain/limits";

import type { StepperRange } from "./Stepper";

/** A number that can be typed or stepped. `value` is 0 while `text` is invalid. */
export interface NumberField extends StepperRange {
  text: string;
  setText: (text: string) => void;
  errorMessage: string | null;
}

function getStepHundredths(initialHundredths: number): number {
  if (initialHundredths < 800) return 50;
  return initialHundredths < 4000 ? 100 : 500;
}

/** Holds an amount in minor units of `currency`, starting at an example price. */
export function useAmountField(
  initialHundredths: number,
  currency: string,
  { allowZero = false }: { allowZero?: boolean } = {},
): NumberField {
  const locale = useLocale();
  const formatText = (amountMinor: number): string =>
    formatPlainAmount(amountMinor, currency, locale.decimalSeparator).replace(/\D0+$/, "");
  const [text, setText] = useState(formatText(scaleExamplePrice(initialHundredths, currency)));
  const { amountMinor, errorMessage } = validateAmount(text, currency, locale, { allowZero });

  return {
    text,
    setText,
    errorMessage,
    value: amountMinor,
    setValue: (value) => setText(formatText(value)),
    step: scaleExamplePrice(getStepHundredths(initialHundredths), currency),
    min: allowZero ? 0 : 1,
    max: MAX_AMOUNT_MINOR,
  };
}

export function useQuantityField(initialQuantity: number): NumberField {
  const [text, setText] = useState(String(initialQuantity));
  const { quantity, errorMessage } = validateQuantity(text);

  return {
    text,
    setText,
    errorMessage,
    value: quantity,
    setValue: (value) => setText(String(value)),
    step: initialQuantity < 100 ? 1 : 10,
    min: 1,
    max: MAX_QUANTITY,
  };
}
