import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card, RowGroup } from "@/components/Card";
import { GradientTile } from "@/components/GradientTile";
import { Accent, Headline } from "@/components/Headline";
import { Icon } from "@/components/Icon";
import { Screen } from "@/components/Screen";
import { HStack, VStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import { useIsCompact } from "@/hooks/useIsCompact";
import { usePlus, type PlusState } from "@/hooks/usePlus";
import { Drawing } from "@/illustrations/Drawing";

import { PlusRow } from "./PlusRow";
import { PaywallButton } from "../shared/PaywallButton";
import { PLUS_FEATURES } from "../shared/plusFeatures";

const TOOLS = [
  { feature: "bills", routeName: "Bills" },
  { feature: "forecast", routeName: "Forecast" },
  { feature: "yearInView", routeName: "YearInView" },
  { feature: "moneyStory", routeName: "MoneyStory" },
] as const;

function ToolCard({ feature, routeName }: (typeof TOOLS)[number]): ReactElement {
  const navigation = useNavigation();
  const { isActive } = usePlus();
  const isCompact = useIsCompact();
  const { name, summary, gradientName, drawFigure } = PLUS_FEATURES[feature];

  return (
    <Touchable
      aria-label={`${name}, ${summary}${isActive ? "" : ", needs Plus"}`}
      onPress={() => navigation.navigate(routeName)}
      style={isCompact ? styles.fullWidth : styles.halfWidth}
    >
      <Card isPadded={false} style={styles.card}>
        <GradientTile gradientName={gradientName} style={styles.tile}>
          <Drawing markup={drawFigure()} size={100} />
          {!isActive && (
            <Card isPadded={false} style={styles.lockBadge}>
              <Icon name="lock" size={13} />
            </Card>
          )}
        </GradientTile>
        <VStack style={styles.text}>
          <AppText variant="title">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
        </VStack>
      </Card>
    </Touchable>
  );
}

function getIntroduction({ isActive, hasEnded }: PlusState): string {
  if (isActive) return "You can also add photos to purchases, top-ups and list covers.";
  return hasEnded
    ? "Your Plus has ended, so these are locked. Your bills and photos are still here."
    : "These come with Plus, along with photos. Lists, lessons and widgets are always free.";
}

export function PlusToolsScreen(): ReactElement {
  const plus = usePlus();

  return (
    <Screen title="Plus tools" footer={!plus.isActive && <PaywallButton />}>
      <VStack gap="sm">
        <Headline>
          Plan ahead, <Accent>look back</Accent>.
        </Headline>
        <AppText color="textSecondary">{getIntroduction(plus)}</AppText>
      </VStack>
      <HStack wrap gap="md" align="stretch">
        {TOOLS.map((tool) => (
          <ToolCard key={tool.feature} {...tool} />
        ))}
      </HStack>
      <RowGroup>
        <PlusRow />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: "100%" },
  halfWidth: { flexGrow: 1, flexBasis: "40%" },
  card: { flexGrow: 1 },
  tile: { height: 112 },
  text: { padding: SPACING.md },
  lockBadge: { position: "absolute", top: SPACING.sm, right: SPACING.sm, padding: 6 },
});
