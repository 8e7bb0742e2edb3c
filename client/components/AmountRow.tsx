import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { ColorToken } from "@/constants/theme";
import { useIsCompact } from "@/hooks/useIsCompact";

import { AppText } from "./AppText";
import { VStack } from "./Stack";
import { Touchable } from "./Touchable";

interface AmountRowProps {
  badge: ReactElement;
  title: string;
  /** The line under `title`. An empty string omits it. */
  details: string;
  /** An empty string omits the amount. */
  amountText: string;
  amountColor: ColorToken;
  /** Appended to the accessible name of a pressable row. */
  accessibilitySuffix?: string;
  onPress?: () => void;
}

/** The row layout of an entry or a goal contribution. */
export function AmountRow({
  badge,
  title,
  details,
  amountText,
  amountColor,
  accessibilitySuffix,
  onPress,
}: AmountRowProps): ReactElement {
  const isCompact = useIsCompact();
  const amount = amountText !== "" && (
    <AppText variant="title" color={amountColor}>
      {amountText}
    </AppText>
  );

  const content = (
    <>
      {badge}
      <VStack fill>
        <AppText variant="bodyStrong" numberOfLines={onPress ? 2 : undefined}>
          {title}
        </AppText>
        {details !== "" && (
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        )}
        {isCompact && amount}
      </VStack>
      {!isCompact && amount}
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={[title, details, amountText, accessibilitySuffix].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
