import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { Row } from "@/components/Row";
import { formatCount } from "@/domain/format/text";
import { compareUnitPrices, type Pack } from "@/domain/learning/activities";

import type { ActivityProps } from "./activityProps";
import { AmountStepperRow, QuantityStepperRow } from "./StepperRow";
import { UnitPriceResult } from "./UnitPriceResult";
import { useAmountField, useQuantityField, type NumberField } from "./useNumberField";
import { usePriceFormat } from "./usePriceFormat";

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
  const { formatRate } = usePriceFormat(currency);
  const first = usePackFields(activity.options[0], currency);
  const second = usePackFields(activity.options[1], currency);
  const comparison = first.pack && second.pack && compareUnitPrices(first.pack, second.pack);
  const unitCount = comparison?.unitCount ?? 1;
  const unitText = unitCount === 1 ? activity.unitName : formatCount(unitCount, activity.unitName);

  return (
    <>
      <UnitPriceResult
        activity={activity}
        currency={currency}
        comparison={comparison}
        unitText={unitText}
      />
      {[first, second].map(({ label, price, quantity }, index) => (
        <RowGroup key={label}>
          {/* Repeats the rate, because an open keyboard scrolls the result out of view. */}
          <Row label={label} value={`${formatRate(comparison?.rates[index])} per ${unitText}`} />
          <AmountStepperRow groupName={label} label="price" field={price} currency={currency} />
          <QuantityStepperRow groupName={label} label={`${activity.unitName}s`} field={quantity} />
        </RowGroup>
      ))}
    </>
  );
}
