import { useState, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { estimateSerifWidth, getTextStyle } from "@/constants/typography";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";
import { getBalanceParts, joinAmountParts, type AmountParts } from "@/domain/format/moneyFormat";

import { AppText, type AppTextProps } from "./AppText";

interface AmountStyleProps extends Pick<AppTextProps, "variant" | "align"> {
  isOnInverse?: boolean;
}

/** A large figure with dimmed fraction digits. It takes its parent's width and shrinks to fit it. */
export function AmountPartsText({
  parts,
  variant = "display",
  align,
  isOnInverse,
}: AmountStyleProps & { parts: AmountParts }): ReactElement {
  const theme = useTheme();
  const [availableWidth, setAvailableWidth] = useState(0);
  const fractionColor: ColorToken = isOnInverse ? "onInverseSecondary" : "textSecondary";
  // `adjustsFontSizeToFit` does not scale `lineHeight`, so the scale is computed here.
  const textWidth = estimateSerifWidth(joinAmountParts(parts)) * getTextStyle(variant, 1).fontSize;

  return (
    <View
      style={styles.container}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <AppText
        variant={variant}
        color={isOnInverse ? "onInverse" : "textPrimary"}
        align={align}
        numberOfLines={1}
        maxScale={availableWidth > 0 ? availableWidth / textWidth : undefined}
      >
        {parts.prefix + parts.whole}
        <Text allowFontScaling={false} style={{ color: theme[fractionColor] }}>
          {parts.fraction}
        </Text>
        {parts.suffix}
      </AppText>
    </View>
  );
}

/** Displays a balance. A negative one reads "$1.00 over". */
export function BalanceText({
  amountMinor,
  currency,
  ...styleProps
}: AmountStyleProps & { amountMinor: number; currency: string }): ReactElement {
  return (
    <AmountPartsText parts={getBalanceParts(amountMinor, currency, useLocale())} {...styleProps} />
  );
}

const styles = StyleSheet.create({ container: { alignSelf: "stretch" } });
