import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Cover } from "@/components/Cover";
import { HStack, VStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { GoalStatus } from "./GoalStatus";
import { MilestoneTrack } from "./MilestoneTrack";
import type { GoalWithProgress } from "./useGoals";

export function GoalCard({ goal, progress }: GoalWithProgress): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { formatAmount } = useMoneyFormat(goal.currency);
  const savedText = formatAmount(progress.savedMinor, { trimZeroFraction: true });
  const targetText = formatAmount(goal.targetMinor, { trimZeroFraction: true });

  return (
    <Card isPadded={false}>
      <Touchable
        aria-label={`${goal.name}, ${savedText} of ${targetText}`}
        onPress={() => navigation.navigate("GoalDetail", { goalId: goal.id })}
      >
        <Cover source={goal} height={104} shape="banner" />
        <VStack gap="sm" style={styles.summary}>
          <HStack wrap align="baseline" justify="space-between" style={styles.titleLine}>
            <AppText variant="title" style={styles.text}>
              {goal.name}
            </AppText>
            <HStack wrap gap="xs" align="baseline" style={styles.text}>
              <AppText variant="title">{savedText}</AppText>
              <AppText variant="caption" color="textSecondary">
                of {targetText}
              </AppText>
            </HStack>
          </HStack>
          <MilestoneTrack progress={progress} />
        </VStack>
      </Touchable>
      <View style={[styles.footer, !isCompact && styles.sideBySide]}>
        <VStack fill={!isCompact}>
          <GoalStatus goal={goal} progress={progress} />
        </VStack>
        {progress.status !== "reached" && (
          <Button
            label="Add money"
            accessibilityLabel={`Add money to ${goal.name}`}
            size="small"
            onPress={() => navigation.navigate("ContributionEditor", { goalId: goal.id })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  titleLine: { columnGap: SPACING.md },
  text: { flexShrink: 1 },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  sideBySide: { flexDirection: "row", alignItems: "center" },
});
