import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { GradientTile } from "@/components/GradientTile";
import { Accent, Headline } from "@/components/Headline";
import { Icon } from "@/components/Icon";
import { HStack, VStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import { DEFAULT_PERCENTS } from "@/domain/jarPlans";

import { JarFigure } from "./JarFigure";

const PLAN_CARDS = [
  {
    plan: "three",
    title: "Three jars",
    description: "Spend, Save and Give. An easy place to start.",
    gradientName: "pink",
    figureHeight: 88,
  },
  {
    plan: "five",
    title: "Five jars",
    description: "Adds one for learning and one for a rainy day.",
    gradientName: "yellow",
    figureHeight: 54,
  },
] as const;

/** The percentage that is drawn as a full jar, so that the smallest shares are visible. */
const FULL_JAR_PERCENT = 65;

/** The state of a list without a jar plan. */
export function JarsIntro({ listId }: { listId: string }): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <Headline>
        Give your money <Accent>a few jobs</Accent>.
      </Headline>
      <AppText color="textSecondary">
        Jars share out each allowance for you. It’s the same money as in your list, so nothing is
        counted twice.
      </AppText>
      {PLAN_CARDS.map(({ plan, title, description, gradientName, figureHeight }) => (
        <Touchable
          key={plan}
          aria-label={`${title}. ${description}`}
          onPress={() => navigation.navigate("JarPlanEditor", { listId, plan })}
        >
          <Card isPadded={false}>
            <GradientTile gradientName={gradientName} style={styles.banner}>
              {DEFAULT_PERCENTS[plan].map((percent, order) => (
                <JarFigure
                  key={order}
                  order={order}
                  fillRatio={percent / FULL_JAR_PERCENT}
                  height={figureHeight}
                />
              ))}
            </GradientTile>
            <HStack gap="md" style={styles.caption}>
              <VStack fill>
                <AppText variant="title">{title}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {description}
                </AppText>
              </VStack>
              <Icon name="arrow-right" color="accent" />
            </HStack>
          </Card>
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: SPACING.sm, paddingVertical: SPACING.xl + SPACING.xs },
  caption: { padding: SPACING.lg },
});
