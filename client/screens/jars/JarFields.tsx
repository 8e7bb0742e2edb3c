import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { AppTextInput } from "@/components/AppTextInput";
import { Notice } from "@/components/Notice";
import { HStack, VStack } from "@/components/Stack";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { getFillRatio } from "@/domain/arithmetic";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { JarFigure } from "./JarFigure";
import type { JarPlanForm } from "./useJarPlanForm";

/** One jar's name and percentage, with the balance that saving would give it. */
export function JarFields({
  form,
  jarIndex,
}: {
  form: JarPlanForm;
  jarIndex: number;
}): ReactElement {
  const theme = useTheme();
  const isCompact = useIsCompact();
  const { list, draft, names, percents, preview } = form;
  const { formatAmount, formatBalance } = useMoneyFormat(list.currency);
  const inputStyle = [styles.input, { backgroundColor: theme.background }];

  function describeBalance(): string {
    if (!preview) return `Gets ${percents[jarIndex]}% each time`;
    const balanceMinor = preview.balances[preview.jars[jarIndex].id];
    return balanceMinor < 0
      ? `Will be ${formatBalance(balanceMinor)}`
      : `Will have ${formatAmount(balanceMinor)}`;
  }

  return (
    <HStack gap="md" align="flex-start" style={styles.row}>
      {!isCompact && (
        <JarFigure order={jarIndex} fillRatio={getFillRatio(percents[jarIndex], 100)} height={48} />
      )}
      <VStack fill gap="xs">
        <HStack gap="sm" align="stretch">
          <HStack fill style={inputStyle}>
            <AppTextInput
              aria-label={`Jar ${jarIndex + 1} name`}
              variant="bodyStrong"
              placeholder="Name"
              value={names[jarIndex]}
              onChangeText={(name) => form.setName(jarIndex, name)}
            />
          </HStack>
          <HStack gap="xs" style={[inputStyle, isCompact ? styles.widePercent : styles.percent]}>
            <AppTextInput
              aria-label={`${names[jarIndex]} percent`}
              variant="title"
              inputMode="numeric"
              selectTextOnFocus
              value={draft.percentTexts[jarIndex]}
              onChangeText={(text) => form.setPercentText(jarIndex, text)}
              style={styles.percentText}
            />
            <AppText color="textSecondary" maxScale={1.4} aria-hidden>
              %
            </AppText>
          </HStack>
        </HStack>
        <AppText variant="caption" color="textSecondary" style={styles.balance}>
          {describeBalance()}
        </AppText>
        <Notice tone="error" message={form.nameErrors[jarIndex]} />
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, paddingBottom: SPACING.sm },
  input: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.cover },
  percent: { width: 78, paddingLeft: 0 },
  widePercent: { width: 96, paddingLeft: 0 },
  percentText: { textAlign: "right" },
  balance: { marginLeft: SPACING.md },
});
