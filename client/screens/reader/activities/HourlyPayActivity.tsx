import { useState, type ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { divideFloor, getFillRatio } from "@/domain/arithmetic";
import { getHourlyPay } from "@/domain/learning/activities";

import type { ActivityProps } from "./activityProps";
import { ActivityResultCard } from "./ActivityResultCard";
import { ResultBar } from "./ResultBar";
import { AmountStepperRow, ValueStepperRow } from "./StepperRow";
import { useAmountField } from "./useNumberField";
import { usePriceFormat } from "./usePriceFormat";

const MAX_HALF_HOUR_COUNT = 200;

/** Returns "½ hour", "1 hour" or "2½ hours". */
function formatHours(halfHourCount: number): string {
  const wholeText = halfHourCount > 1 ? String(divideFloor(halfHourCount, 2)) : "";
  const fractionText = halfHourCount % 2 === 1 ? "½" : "";
  return `${wholeText}${fractionText} ${halfHourCount > 2 ? "hours" : "hour"}`;
}

export function HourlyPayActivity({
  activity,
  currency,
}: ActivityProps<"hourlyPay">): ReactElement {
  const { formatPrice, getPriceParts } = usePriceFormat(currency);
  const pay = useAmountField(activity.payHundredths, currency, { allowZero: true });
  const costs = useAmountField(activity.costsHundredths, currency, { allowZero: true });
  const [halfHourCount, setHalfHourCount] = useState(2 * activity.hours);
  const { profitMinor, hourlyRate } = getHourlyPay(pay.value, costs.value, halfHourCount);
  const isLoss = profitMinor < 0;
  const label = `Each hour ${isLoss ? "costs" : "earns"} you${hourlyRate.isRounded ? " about" : ""}`;
  const result = {
    figure: getPriceParts(hourlyRate.amountMinor),
    caption: isLoss
      ? `The costs are ${formatPrice(-profitMinor)} more than the pay.`
      : `You keep ${formatPrice(profitMinor)} of the ${formatPrice(pay.value)}, for ${formatHours(halfHourCount)}.`,
  };

  return (
    <>
      <ActivityResultCard
        label={label}
        result={pay.errorMessage || costs.errorMessage ? null : result}
      >
        <ResultBar fillRatio={getFillRatio(profitMinor, pay.value)} />
      </ActivityResultCard>
      <RowGroup>
        <AmountStepperRow label="Pay" field={pay} currency={currency} />
        <AmountStepperRow label="Costs" field={costs} currency={currency} />
        <ValueStepperRow
          label="Time"
          range={{
            value: halfHourCount,
            setValue: setHalfHourCount,
            step: 1,
            min: 1,
            max: MAX_HALF_HOUR_COUNT,
          }}
        >
          {formatHours(halfHourCount)}
        </ValueStepperRow>
      </RowGroup>
    </>
  );
}
