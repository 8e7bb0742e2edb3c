import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { applyOpacity, type ColorToken } from "@/constants/theme";
import { useFontScale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

const MAX_ICON_SCALE = 1.3;

/** Scales with the user's text size, up to `MAX_ICON_SCALE`. */
export function Icon({ name, size = 20, color = "textPrimary" }: IconProps): ReactElement {
  const theme = useTheme();
  const scale = Math.min(useFontScale(), MAX_ICON_SCALE);
  return <Feather name={name} size={size * scale} color={theme[color]} aria-hidden />;
}

/** An icon on a disc tinted with the icon's own `#RRGGBB` color. */
export function IconBadge({ name, color }: { name: IconName; color: string }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.14) }]} aria-hidden>
      <Feather name={name} size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
