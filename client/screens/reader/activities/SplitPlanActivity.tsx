import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card, RowGroup } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { HStack, VStack } from "@/components/Stack";
import { useTheme } from "@/context/ThemeContext";
import { getFillRatio, splitByPercents } from "@/domain/arithmetic";
import { rebalancePercents } from "@/domain/learning/activities";
import { PART_LABELS } from "@/domain/parts";
import { PARTS } from "@/domain/schemas/entry";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import type { ActivityProps } from "./activityProps";
import { AmountStepperRow, ValueStepperRow } from "./StepperRow";
import { useAmountField } from "./useNumberField";
import { usePriceFormat } from "./usePriceFormat";

const PERCENT_RANGE = { step: 5, min: 0, max: 100 };

export function SplitPlanActivity({
  activity,
  currency,
}: ActivityProps<"splitPlan">): ReactElement {
  const theme = useTheme();
  const { formatPrice } = usePriceFormat(currency);
  const amount = useAmountField(activity.amountHundredths, currency);
  const [percents, setPercents] = useState([
    activity.essentialsPercent,
    activity.funPercent,
    activity.laterPercent,
  ]);
  const shareTexts = splitByPercents(amount.value, percents).map(formatPrice);
  const summary = PARTS.map((part, index) => `${PART_LABELS[part]} ${shareTexts[index]}`).join(
    ", ",
  );
  useAnnouncement(amount.errorMessage ? null : summary);

  return (
    <>
      <Card accessible>
        {PARTS.map((part, index) => (
          <VStack key={part}>
            <HStack wrap gap="xs" justify="space-between" align="baseline">
              <AppText variant="bodyStrong">{PART_LABELS[part]}</AppText>
              <AppText variant="title">{amount.errorMessage ? "?" : shareTexts[index]}</AppText>
            </HStack>
            <ProgressBar
              fillRatio={getFillRatio(percents[index], 100)}
              color={theme.chart[index]}
            />
          </VStack>
        ))}
      </Card>
      <RowGroup>
        <AmountStepperRow label="Money to split" field={amount} currency={currency} />
        {PARTS.map((part, index) => (
          <ValueStepperRow
            key={part}
            label={PART_LABELS[part]}
            range={{
              ...PERCENT_RANGE,
              value: percents[index],
              setValue: (percent) => setPercents(rebalancePercents(percents, index, percent)),
            }}
          >
            {percents[index]}%
          </ValueStepperRow>
        ))}
      </RowGroup>
    </>
  );
}
