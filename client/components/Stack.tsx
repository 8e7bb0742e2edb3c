import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { SPACING, type SpacingToken } from "@/constants/layout";

interface StackProps extends ViewProps {
  gap?: SpacingToken;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function VStack({ gap, align, justify, fill, style, ...props }: StackProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

export function HStack({
  align = "center",
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return <VStack align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
});
