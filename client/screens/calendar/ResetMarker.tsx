import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS } from "@/constants/layout";
import type { ColorToken } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

interface ResetMarkerProps {
  color: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ResetMarker({ color, style }: ResetMarkerProps): ReactElement {
  const theme = useTheme();
  return <View style={[styles.marker, { backgroundColor: theme[color] }, style]} />;
}

const styles = StyleSheet.create({ marker: { width: 6, height: 6, borderRadius: RADIUS.pill } });
