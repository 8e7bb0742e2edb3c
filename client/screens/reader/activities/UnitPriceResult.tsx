import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { InverseCard } from "@/components/InverseCard";
import { HStack, VStack } from "@/components/Stack";
import { getFillRatio } from "@/domain/arithmetic";
import type { UnitPriceComparison } from "@/domain/learning/activities";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import type { ActivityProps } from "./activityProps";
import { MISSING_INPUT_MESSAGE } from "./ActivityResultCard";
import { ResultBar } from "./ResultBar";
import { usePriceFormat } from "./usePriceFormat";

interface UnitPriceResultProps extends ActivityProps<"unitPrice"> {
  /** Null while a field is invalid. */
  comparison: UnitPriceComparison | null;
  /** "gem" or "10 gems". */
  unitText: string;
}

export function UnitPriceResult({
  activity,
  currency,
  comparison,
  unitText,
}: UnitPriceResultProps): ReactElement {
  const { formatRate } = usePriceFormat(currency);
  const { options, unitName } = activity;
  const rates = comparison?.rates ?? [];
  const highestMinor = Math.max(...rates.map((rate) => rate.amountMinor));

  function describeComparison(): string {
    if (!comparison) return MISSING_INPUT_MESSAGE;
    if (comparison.cheaperIndex === null) return `It’s a tie: the same price per ${unitName}.`;
    return `“${options[comparison.cheaperIndex].label}” costs less per ${unitName}.`;
  }

  const description = describeComparison();
  useAnnouncement(comparison && `${rates.map(formatRate).join(" against ")}. ${description}`);

  return (
    <InverseCard accessible>
      <VStack gap="md">
        <AppText variant="label" color="onInverseSecondary">
          Price per {unitText}
        </AppText>
        {options.map(({ label }, index) => (
          <VStack key={label} gap="xs">
            <HStack wrap gap="xs" justify="space-between" align="baseline">
              <AppText variant="bodyStrong" color="onInverse">
                {label}
              </AppText>
              <AppText variant="subheadline" color="onInverse">
                {formatRate(rates.at(index))}
              </AppText>
            </HStack>
            <ResultBar fillRatio={getFillRatio(rates.at(index)?.amountMinor ?? 0, highestMinor)} />
          </VStack>
        ))}
        <AppText variant="caption" color="onInverse">
          {description}
        </AppText>
      </VStack>
    </InverseCard>
  );
}
