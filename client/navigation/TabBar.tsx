import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { BORDER_WIDTH, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import type { TabParamList } from "./routes";

export const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: "home",
  Calendar: "calendar",
  Insights: "bar-chart-2",
  Goals: "flag",
  Lessons: "book-open",
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const theme = useTheme();
  const paddingBottom = Math.max(insets.bottom - SPACING.sm, SPACING.xs);

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: theme.surface, borderColor: theme.border, paddingBottom },
      ]}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "textPrimary" : "textSecondary";
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            aria-label={name}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name as keyof TabParamList]} size={21} color={color} />
            <AppText variant="label" color={color} maxScale={1} style={styles.label}>
              {name}
            </AppText>
            <View style={[styles.indicator, isSelected && { backgroundColor: theme.accent }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: BORDER_WIDTH },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 10 },
  label: { letterSpacing: 0 },
  indicator: { width: 4, height: 4, borderRadius: RADIUS.pill },
});
