import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { BalanceText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { HStack, VStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { getTextStyle } from "@/constants/typography";
import { useFontScale } from "@/context/DeviceSettingsContext";
import type { JarSummary } from "@/domain/jarSummary";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { JarFigure } from "./JarFigure";

const COLUMN_COUNT = 3;

export function JarGrid({
  jars,
  currency,
}: {
  jars: readonly JarSummary[];
  currency: string;
}): ReactElement {
  const { formatBalance } = useMoneyFormat(currency);
  const figureHeight = jars.length > COLUMN_COUNT ? 84 : 108;
  // A fixed height keeps the names aligned when one amount shrinks to fit.
  const amountHeight = getTextStyle("subheadline", useFontScale()).lineHeight;

  return (
    <HStack wrap align="flex-start" justify="center" style={styles.grid}>
      {jars.map(({ id, name, order, balanceMinor, fillRatio }) => (
        <VStack
          key={id}
          accessible
          role="img"
          aria-label={`${name} jar, ${formatBalance(balanceMinor)}`}
          align="center"
          gap="xs"
          style={styles.cell}
        >
          <JarFigure order={order} fillRatio={fillRatio} height={figureHeight} />
          <VStack justify="center" style={[styles.amount, { height: amountHeight }]}>
            <BalanceText
              amountMinor={balanceMinor}
              currency={currency}
              variant="subheadline"
              align="center"
            />
          </VStack>
          <AppText variant="label" color="textSecondary" align="center" numberOfLines={2}>
            {name}
          </AppText>
        </VStack>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACING.md, marginTop: SPACING.sm },
  cell: { width: "33.33%", paddingHorizontal: SPACING.xs },
  amount: { alignSelf: "stretch" },
});
