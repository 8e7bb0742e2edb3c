import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { isDarkTheme } from "@/constants/theme";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";
import { useIsLocked } from "@/hooks/useIsLocked";

import type { DateTimePickerProps } from "../dateTimePicker";

function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onClose,
}: DateTimePickerProps): null {
  const { uses24HourClock } = useLocale();
  const isLocked = useIsLocked();
  const cancelSelection = useEffectEvent(() => onClose(null));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock,
      onValueChange: (_event, selectedValue) => onClose(selectedValue),
      onDismiss: () => onClose(null),
      onError: () => onClose(null),
    }),
  );

  useEffect(() => {
    // The dialog has its own window, which would stay above the lock screen.
    if (isLocked) {
      cancelSelection();
      return undefined;
    }
    openDialog();
    // `dismiss` rejects once the activity has stopped, as it has when the app locks.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [isLocked, mode]);

  return null;
}

function IosDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onClose,
}: DateTimePickerProps): ReactElement {
  const theme = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet
      title={title}
      onDismiss={() => onClose(null)}
      footer={<Button label="Done" onPress={() => onClose(selectedValue)} />}
    >
      <NativeDateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        themeVariant={isDarkTheme(theme) ? "dark" : "light"}
        accentColor={theme.accent}
        onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const DeviceDateTimePicker =
  Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
