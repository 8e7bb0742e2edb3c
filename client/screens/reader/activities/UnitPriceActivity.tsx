import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { compareUnitPrices, type Pack } from "@/domain/activities";

import type { ActivityProps } from "./activityProps";
import { AmountRow, QuantityRow } from "./StepperRow";
import { UnitPriceResult } from "./UnitPriceResult";
import { useAmountField, useQuantityField, type NumberField } from "./useNumberField";

type PackOption = ActivityProps<"unitPrice">["activity"]["options"][number];

interface PackFields {
  label: string;
  price: NumberField;
  quantity: NumberField;
  /** Null while a field is invalid. */
  pack: Pack | null;
}

function usePackFields(option: PackOption, currency: string): PackFields {
  const price = useAmountField(option.priceHundredths, currency, { allowZero: true });
  const quantity = useQuantityField(option.quantity);
  const isValid = !price.errorMessage && !quantity.errorMessage;
  const pack = isValid ? { priceMinor: price.value, quantity: quantity.value } : null;
  return { label: option.label, price, quantity, pack };
}

export function UnitPriceActivity({
  activity,
  currency,
}: ActivityProps<"unitPrice">): ReactElement {
  const first = usePackFields(activity.options[0], currency);
  const second = usePackFields(activity.options[1], currency);
  const comparison = first.pack && second.pack && compareUnitPrices(first.pack, second.pack);

  return (
    <>
      <UnitPriceResult activity={activity} currency={currency} comparison={comparison} />
      {[first, second].map(({ label, price, quantity }) => (
        <RowGroup key={label}>
          <AmountRow label={`${label}: price`} field={price} currency={currency} />
          <QuantityRow label={`${label}: ${activity.unitName}s`} field={quantity} />
        </RowGroup>
      ))}
    </>
  );
}
