import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { GradientTile } from "@/components/GradientTile";
import { Icon, type IconName } from "@/components/Icon";
import { HStack, VStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useIsCompact } from "@/hooks/useIsCompact";
import { getCover } from "@/illustrations/covers";
import { Drawing } from "@/illustrations/Drawing";
import type { TabParamList } from "@/navigation/routes";
import { TAB_ICONS } from "@/navigation/TabBar";

import { useMenuCaptions } from "./useMenuCaptions";

interface MenuButtonProps {
  icon: IconName;
  label: string;
  caption: string;
  onPress: () => void;
}

function MenuButton({ icon, label, caption, onPress }: MenuButtonProps): ReactElement {
  const isCompact = useIsCompact();

  return (
    <Touchable
      aria-label={`${label}, ${caption}`}
      onPress={onPress}
      style={isCompact ? styles.fullWidth : styles.halfWidth}
    >
      <Card style={styles.card}>
        <Icon name={icon} color="accent" />
        <VStack fill>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </VStack>
      </Card>
    </Touchable>
  );
}

function TabMenuButton({
  tabName,
  caption,
}: {
  tabName: keyof TabParamList;
  caption: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuButton
      icon={TAB_ICONS[tabName]}
      label={tabName}
      caption={caption}
      onPress={() => navigation.navigate("Tabs", { screen: tabName })}
    />
  );
}

export function HomeMenu(): ReactElement {
  const navigation = useNavigation();
  const captions = useMenuCaptions();

  return (
    <HStack wrap gap="md" align="stretch">
      <Touchable
        aria-label={`Saving ideas, ${captions.guides}`}
        onPress={() => navigation.navigate("SavingIdeas")}
        style={styles.fullWidth}
      >
        <Card isTinted style={[styles.card, styles.ideasCard]}>
          <VStack fill>
            <AppText variant="title">Saving ideas</AppText>
            <AppText variant="caption" color="textSecondary">
              {captions.guides}
            </AppText>
          </VStack>
          <GradientTile gradientName="purple" style={styles.ideasTile}>
            <Drawing markup={getCover("seedling").draw()} size={60} />
          </GradientTile>
        </Card>
      </Touchable>
      <TabMenuButton tabName="Lessons" caption={captions.lessons} />
      <TabMenuButton tabName="Goals" caption={captions.goals} />
      <TabMenuButton tabName="Calendar" caption={captions.calendar} />
      <TabMenuButton tabName="Insights" caption="Where it went" />
      <MenuButton
        icon="star"
        label="Plus tools"
        caption="Plan ahead"
        onPress={() => navigation.navigate("PlusTools")}
      />
      <MenuButton
        icon="settings"
        label="Settings"
        caption="Make it yours"
        onPress={() => navigation.navigate("Settings")}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: "100%" },
  halfWidth: { flexGrow: 1, flexBasis: "40%" },
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: 14,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  ideasCard: { paddingLeft: SPACING.lg, paddingRight: 14 },
  ideasTile: { width: 68, height: 68, borderRadius: RADIUS.cover },
});
