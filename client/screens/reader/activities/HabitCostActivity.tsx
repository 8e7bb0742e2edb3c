import { useState, type ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { getHabitCost, WEEKS_PER_YEAR } from "@/domain/learning/activities";

import type { ActivityProps } from "./activityProps";
import { ActivityResultCard } from "./ActivityResultCard";
import { CoinRow } from "./CoinRow";
import { AmountStepperRow, ValueStepperRow } from "./StepperRow";
import { useAmountField } from "./useNumberField";
import { usePriceFormat } from "./usePriceFormat";

const MAX_TIMES_PER_WEEK = 28;

export function HabitCostActivity({
  activity,
  currency,
}: ActivityProps<"habitCost">): ReactElement {
  const { formatPrice, getPriceParts } = usePriceFormat(currency);
  const price = useAmountField(activity.priceHundredths, currency);
  const [timesPerWeek, setTimesPerWeek] = useState(activity.timesPerWeek);
  const { weeklyMinor, yearlyMinor } = getHabitCost(price.value, timesPerWeek);
  const result = {
    figure: getPriceParts(yearlyMinor),
    caption: `${timesPerWeek} × ${formatPrice(price.value)} is ${formatPrice(weeklyMinor)} a week, for ${WEEKS_PER_YEAR} weeks.`,
  };

  return (
    <>
      <ActivityResultCard label="In a year" result={price.errorMessage ? null : result}>
        <CoinRow count={timesPerWeek} />
      </ActivityResultCard>
      <RowGroup>
        <AmountStepperRow label="Each time" field={price} currency={currency} />
        <ValueStepperRow
          label="Times a week"
          range={{
            value: timesPerWeek,
            setValue: setTimesPerWeek,
            step: 1,
            min: 0,
            max: MAX_TIMES_PER_WEEK,
          }}
        >
          {timesPerWeek}
        </ValueStepperRow>
      </RowGroup>
    </>
  );
}
