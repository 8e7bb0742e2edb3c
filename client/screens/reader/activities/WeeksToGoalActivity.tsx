import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { useLocale } from "@/context/DeviceSettingsContext";
import { groupDigits } from "@/domain/format/moneyFormat";
import { getWeeksToGoal } from "@/domain/learning/activities";

import type { ActivityProps } from "./activityProps";
import { ActivityResultCard } from "./ActivityResultCard";
import { CoinRow } from "./CoinRow";
import { AmountStepperRow } from "./StepperRow";
import { useAmountField } from "./useNumberField";
import { usePriceFormat } from "./usePriceFormat";

export function WeeksToGoalActivity({
  activity,
  currency,
}: ActivityProps<"weeksToGoal">): ReactElement {
  const { groupSeparator } = useLocale();
  const { formatPrice } = usePriceFormat(currency);
  const target = useAmountField(activity.targetHundredths, currency);
  const weekly = useAmountField(activity.weeklyHundredths, currency);
  const plan =
    target.errorMessage || weekly.errorMessage ? null : getWeeksToGoal(target.value, weekly.value);
  const result = plan && {
    figure: {
      prefix: "",
      whole: groupDigits(String(plan.weekCount), groupSeparator),
      fraction: "",
      suffix: plan.weekCount === 1 ? " week" : " weeks",
    },
    caption:
      plan.surplusMinor === 0
        ? `That lands on exactly ${formatPrice(target.value)}.`
        : `That covers it, with ${formatPrice(plan.surplusMinor)} to spare.`,
  };

  return (
    <>
      <ActivityResultCard label="It takes" result={result}>
        <CoinRow count={plan?.weekCount ?? 0} />
      </ActivityResultCard>
      <RowGroup>
        <AmountStepperRow label="What it costs" field={target} currency={currency} />
        <AmountStepperRow label="Each week" field={weekly} currency={currency} />
      </RowGroup>
    </>
  );
}
