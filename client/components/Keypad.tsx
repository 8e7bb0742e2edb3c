import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from "@/constants/layout";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";
import { getCurrency } from "@/domain/currencies";
import { applyKeypadKey, KEYPAD_KEYS, type KeypadKey } from "@/domain/forms/keypadInput";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

import { AppText } from "./AppText";
import { playLightHaptic } from "./haptics";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface KeypadProps {
  currency: string;
  /** Receives an updater, so that presses within one frame are all applied. */
  onChangeText: (updateText: (text: string) => string) => void;
}

const ACCESSIBILITY_LABELS: Partial<Record<KeypadKey, string>> = {
  ".": "Decimal point",
  backspace: "Delete digit",
};
const KEY_INSET = 3;

/** Hidden while the system keyboard is open. */
export const Keypad = memo(function Keypad({
  currency,
  onChangeText,
}: KeypadProps): ReactElement | null {
  const theme = useTheme();
  const { decimalSeparator } = useLocale();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const rowHeight = useIsShortWindow() ? MIN_TOUCH_SIZE : BUTTON_HEIGHT + 2 * KEY_INSET;
  const hasFraction = getCurrency(currency).fractionDigits > 0;

  function handlePress(key: KeypadKey): void {
    playLightHaptic();
    onChangeText((text) => applyKeypadKey(text, key, currency));
  }

  if (isKeyboardVisible) return null;
  return (
    <View style={styles.keypad}>
      {KEYPAD_KEYS.map((key) => (
        <View key={key} style={styles.cell}>
          {(key !== "." || hasFraction) && (
            <Touchable
              aria-label={ACCESSIBILITY_LABELS[key] ?? key}
              onPress={() => handlePress(key)}
              onLongPress={key === "backspace" ? () => onChangeText(() => "") : undefined}
              style={[styles.touchTarget, { height: rowHeight }]}
            >
              <View style={[styles.key, { backgroundColor: theme.surface }]}>
                {key === "backspace" ? (
                  <Icon name="delete" size={22} />
                ) : (
                  <AppText variant="subheadline" maxScale={1.1}>
                    {key === "." ? decimalSeparator : key}
                  </AppText>
                )}
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { flexDirection: "row", flexWrap: "wrap", margin: -KEY_INSET },
  cell: { width: "33.33%" },
  touchTarget: { padding: KEY_INSET },
  key: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.cover },
});
