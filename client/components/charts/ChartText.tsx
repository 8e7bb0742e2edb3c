import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { getTextStyle } from "@/constants/typography";
import { useFontScale } from "@/context/DeviceSettingsContext";

import { AppText, type AppTextProps } from "../AppText";

const MAX_SCALE = 1.3;

export function useChartTextMetrics(): { fontSize: number; lineHeight: number } {
  return getTextStyle("label", Math.min(useFontScale(), MAX_SCALE));
}

/** Monospaced text without letter spacing, so that its width follows from its length. */
export function ChartText({ style, ...props }: AppTextProps): ReactElement {
  return (
    <AppText
      variant="label"
      color="textSecondary"
      maxScale={MAX_SCALE}
      numberOfLines={1}
      style={[styles.text, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { letterSpacing: 0, textTransform: "none" } });
