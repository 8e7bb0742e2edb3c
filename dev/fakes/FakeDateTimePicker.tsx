import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { useState, type ReactElement } from "react";

import { AppTextInput } from "@/components/AppTextInput";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { Field } from "@/components/Field";
import { Sheet } from "@/components/Sheet";
import type { DateTimePickerProps } from "@/services/dateTimePicker";

export interface PickerInputProps {
  mode: DateTimePickerProps["mode"];
  label: string;
  text: string;
  minimumText?: string;
  maximumText?: string;
  onChangeText: (text: string) => void;
}

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

function PickerTextInput({ label, text, onChangeText }: PickerInputProps): ReactElement {
  return <AppTextInput aria-label={label} value={text} onChangeText={onChangeText} />;
}

/** Stands in for the native picker, and like it refuses a value outside the bounds. */
export function FakeDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onClose,
  Input = PickerTextInput,
}: DateTimePickerProps & { Input?: typeof PickerTextInput }): ReactElement {
  const pattern = PATTERNS[mode];
  const [text, setText] = useState(format(value, pattern));
  const [minimumText, maximumText] = [minimumDate, maximumDate].map(
    (date) => date && format(date, pattern),
  );
  const selectedValue = parse(text, pattern, value);
  const isAllowed =
    isValid(selectedValue) && text >= (minimumText ?? text) && text <= (maximumText ?? text);
  const label = `Pick a ${mode}`;

  return (
    <Sheet
      title={title}
      onDismiss={() => onClose(null)}
      footer={<Button label="Done" disabled={!isAllowed} onPress={() => onClose(selectedValue)} />}
    >
      <RowGroup>
        <Field label={label} errorMessage={isAllowed ? null : `That ${mode} can’t be picked here.`}>
          <Input
            mode={mode}
            label={label}
            text={text}
            minimumText={minimumText}
            maximumText={maximumText}
            onChangeText={setText}
          />
        </Field>
      </RowGroup>
    </Sheet>
  );
}
