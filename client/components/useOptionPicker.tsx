import { useOverlay } from "@/context/OverlayContext";

import { RadioList, type Option } from "./RadioList";
import { Sheet } from "./Sheet";

type PickOption = <T extends string | number>(request: {
  title: string;
  options: readonly Option<T>[];
  value?: T;
}) => Promise<T | null>;

/** Returns a function that shows a sheet of options and resolves with the choice, or null. */
export function useOptionPicker(): PickOption {
  const { openOverlay } = useOverlay();

  return ({ title, options, value }) =>
    openOverlay((closeOverlay) => (
      <Sheet title={title} onDismiss={() => closeOverlay(null)}>
        <RadioList
          accessibilityLabel={title}
          options={options}
          value={value}
          onChange={closeOverlay}
        />
      </Sheet>
    ));
}
