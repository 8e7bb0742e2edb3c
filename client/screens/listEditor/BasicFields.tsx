import { useCallback, type ReactElement } from "react";

import { AmountField } from "@/components/AmountField";
import { RowGroup } from "@/components/Card";
import { CurrencySelect } from "@/components/CurrencySelect";
import { TextField } from "@/components/Field";

import type { ListForm } from "./useListForm";
import { ListCoverPicker } from "../photos/ListCoverPicker";

const FIXED_CURRENCY_MESSAGE =
  "A list keeps its currency once it’s in use. Start another list for a different one.";

export function BasicFields({ form }: { form: ListForm }): ReactElement {
  const { draft, updateDraft, errors, isSubmitted, isCurrencyFixed } = form;
  const setCurrency = useCallback((currency: string) => updateDraft({ currency }), [updateDraft]);

  return (
    <>
      <ListCoverPicker
        coverType={draft.coverType}
        coverRef={draft.coverRef}
        onChange={updateDraft}
      />
      <RowGroup>
        <TextField
          label="Name"
          variant="bodyStrong"
          selectTextOnFocus
          value={draft.name}
          onChangeText={(name) => updateDraft({ name })}
          errorMessage={errors.name}
        />
        <AmountField
          label="Allowance"
          currency={draft.currency}
          value={draft.allowanceText}
          onChangeText={(allowanceText) => updateDraft({ allowanceText })}
          errorMessage={isSubmitted || draft.allowanceText !== "" ? errors.allowance : null}
        >
          <CurrencySelect
            value={draft.currency}
            onChange={setCurrency}
            fixedMessage={isCurrencyFixed ? FIXED_CURRENCY_MESSAGE : undefined}
          />
        </AmountField>
      </RowGroup>
    </>
  );
}
