import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { BUTTON_HEIGHT, RADIUS, SPACING } from "@/constants/layout";
import { FONT_FAMILIES } from "@/constants/typography";
import { useOverlay } from "@/context/OverlayContext";
import { useTheme } from "@/context/ThemeContext";
import { useIsLocked } from "@/hooks/useIsLocked";

import { Button } from "./Button";
import { Sheet } from "./Sheet";

export interface SelectProps<T> {
  title: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  /** Renders the control that opens the picker. */
  renderTrigger: (openPicker: () => void) => ReactNode;
}

function renderItems<T extends string | number>(
  options: SelectProps<T>["options"],
): ReactElement[] {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

function WheelSheet<T extends string | number>({
  title,
  options,
  value,
  onClose,
}: Pick<SelectProps<T>, "title" | "options" | "value"> & {
  onClose: (value: T | null) => void;
}): ReactElement {
  const theme = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet
      title={title}
      onDismiss={() => onClose(null)}
      footer={<Button label="Done" onPress={() => onClose(selectedValue)} />}
    >
      <Picker
        accessibilityLabel={title}
        selectedValue={selectedValue}
        onValueChange={(_value, index) => setSelectedValue(options[index].value)}
        style={[styles.wheel, { backgroundColor: theme.surface, color: theme.textPrimary }]}
        itemStyle={{ color: theme.textPrimary }}
      >
        {renderItems(options)}
      </Picker>
    </Sheet>
  );
}

function WheelSelect<T extends string | number>({
  onChange,
  renderTrigger,
  ...sheetProps
}: SelectProps<T>): ReactNode {
  const { openOverlay } = useOverlay();

  return renderTrigger(async () => {
    const selectedValue = await openOverlay<T>((closeOverlay) => (
      <WheelSheet {...sheetProps} onClose={closeOverlay} />
    ));
    if (selectedValue !== null) onChange(selectedValue);
  });
}

/**
 * Android's picker is a spinner that opens a dialog. The spinner is hidden and opened with `focus`.
 * Unmounting it closes the dialog, which would otherwise stay above the lock screen.
 */
function DialogSelect<T extends string | number>({
  title,
  options,
  value,
  onChange,
  renderTrigger,
}: SelectProps<T>): ReactNode {
  const [picker, setPicker] = useState<Picker<T> | null>(null);
  const isLocked = useIsLocked();

  return (
    <View>
      {renderTrigger(() => picker?.focus())}
      {!isLocked && (
        <View style={styles.hiddenSpinner} aria-hidden>
          <Picker
            ref={setPicker}
            mode="dialog"
            prompt={title}
            selectedValue={value}
            onValueChange={(_value, index) => onChange(options[index].value)}
          >
            {renderItems(options)}
          </Picker>
        </View>
      )}
    </View>
  );
}

/** The platform's own picker: a dialog on Android, a wheel in a sheet on iOS. */
export const Select = Platform.OS === "android" ? DialogSelect : WheelSelect;

const styles = StyleSheet.create({
  wheel: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderWidth: 0,
    borderRadius: RADIUS.card,
    fontFamily: FONT_FAMILIES.sans,
  },
  hiddenSpinner: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: "none" },
});
