import type { ReactElement } from "react";

import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/context/ThemeContext";
import type { DateTimePickerProps } from "@/services/dateTimePicker";

import { FakeDateTimePicker, type PickerInputProps } from "../fakes/FakeDateTimePicker";

const INPUT_STYLE = {
  flex: 1,
  height: 44,
  border: "none",
  background: "none",
  fontFamily: FONT_FAMILIES.sans,
  fontSize: 17,
};

function HtmlInput({
  mode,
  label,
  text,
  minimumText,
  maximumText,
  onChangeText,
}: PickerInputProps): ReactElement {
  const theme = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={text}
      min={minimumText}
      max={maximumText}
      onChange={(event) => onChangeText(event.target.value)}
      style={{ ...INPUT_STYLE, color: theme.textPrimary, colorScheme: theme.scheme }}
    />
  );
}

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <FakeDateTimePicker {...props} Input={HtmlInput} />;
}
