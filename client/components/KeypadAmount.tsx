import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useLocale } from "@/context/DeviceSettingsContext";
import { joinAmountParts } from "@/domain/format/moneyFormat";
import { getKeypadAmountParts } from "@/domain/forms/keypadInput";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AmountPartsText } from "./AmountText";

interface KeypadAmountProps {
  text: string;
  currency: string;
  /** The amount's effect or error, shown beneath it. */
  children?: ReactNode;
}

/** Independent of the text size, so that larger text never produces a smaller amount. */
const MIN_DISPLAY_WINDOW_HEIGHT = 700;

/** Displays the amount typed on a `Keypad`, centered in the screen's free space. */
export function KeypadAmount({ text, currency, children }: KeypadAmountProps): ReactElement {
  const parts = getKeypadAmountParts(text, currency, useLocale());
  const variant = useWindowDimensions().height < MIN_DISPLAY_WINDOW_HEIGHT ? "hero" : "display";
  useAnnouncement(text === "" ? null : joinAmountParts(parts));

  return (
    <View style={styles.container}>
      <AmountPartsText parts={parts} variant={variant} align="center" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xs },
});
