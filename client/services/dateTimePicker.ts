/** The picker is visible for as long as it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives null if the user cancels. */
  onClose: (value: Date | null) => void;
}
