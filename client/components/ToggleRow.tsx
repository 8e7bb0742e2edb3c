import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { BORDER_WIDTH, DISABLED_OPACITY, RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { Row, type RowProps } from "./Row";

interface ToggleRowProps extends Pick<RowProps, "label" | "description" | "icon" | "disabled"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** A switch whose touch target is the whole row. */
export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const theme = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  const trackColors = value
    ? { backgroundColor: theme.accent, borderColor: theme.accent }
    : { backgroundColor: theme.surfaceVariant, borderColor: theme.border };

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, trackColors, rowProps.disabled && styles.disabled]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: value ? theme.onAccent : theme.textSecondary },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderWidth: BORDER_WIDTH, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
  disabled: { opacity: DISABLED_OPACITY },
});
