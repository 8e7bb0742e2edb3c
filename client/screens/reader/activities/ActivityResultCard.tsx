import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AmountPartsText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { InverseCard } from "@/components/InverseCard";
import { VStack } from "@/components/Stack";
import { joinAmountParts, type AmountParts } from "@/domain/format/moneyFormat";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

interface ActivityResult {
  figure: AmountParts;
  caption: string;
}

interface ActivityResultCardProps {
  label: string;
  /** Null while a field is invalid. */
  result: ActivityResult | null;
  /** A decorative picture of the result. */
  children: ReactNode;
}

export const MISSING_INPUT_MESSAGE = "Waiting for your numbers below.";

const EMPTY_RESULT: ActivityResult = {
  figure: { prefix: "", whole: "?", fraction: "", suffix: "" },
  caption: MISSING_INPUT_MESSAGE,
};

/** Sits above an activity's fields, where the keyboard does not cover it. */
export function ActivityResultCard({
  label,
  result,
  children,
}: ActivityResultCardProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const { figure, caption } = result ?? EMPTY_RESULT;
  useAnnouncement(result && `${label}: ${joinAmountParts(figure)}`);

  return (
    <InverseCard accessible>
      <AppText variant="label" color="onInverseSecondary">
        {label}
      </AppText>
      <AmountPartsText parts={figure} variant={isShortWindow ? "hero" : "display"} isOnInverse />
      <VStack gap="md">
        <VStack justify="center" style={styles.picture}>
          {result && children}
        </VStack>
        <AppText variant="caption" color="onInverse">
          {caption}
        </AppText>
      </VStack>
    </InverseCard>
  );
}

// The minimum height keeps the fields still while a number is retyped.
const styles = StyleSheet.create({ picture: { minHeight: 28 } });
