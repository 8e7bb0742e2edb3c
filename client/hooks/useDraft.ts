import { useCallback, useState } from "react";
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
} from "react-hook-form";

export type UpdateDraft<T> = (changes: Partial<T> | ((draft: T) => Partial<T>)) => void;

export interface DraftForm<T> {
  draft: T;
  /** Has a stable identity. */
  updateDraft: UpdateDraft<T>;
  isDirty: boolean;
  /** True after the first press of the form's button. Until then, blank fields show no error. */
  isSubmitted: boolean;
  handleSubmit: (onSubmit: () => Promise<void>) => () => Promise<void>;
}

/** Holds a form's values as typed. Validation is a pure function of the draft, in the domain layer. */
export function useDraft<T extends FieldValues>(createInitialDraft: () => T): DraftForm<T> {
  const [initialDraft] = useState(createInitialDraft);
  const { control, formState, getValues, handleSubmit, setValue } = useForm<T>({
    defaultValues: initialDraft as DefaultValues<T>,
  });
  const draft = useWatch({ control }) as T;

  const updateDraft = useCallback<UpdateDraft<T>>(
    (changes) => {
      const values = typeof changes === "function" ? changes(getValues()) : changes;
      for (const [name, value] of Object.entries(values))
        setValue(name as Path<T>, value, { shouldDirty: true });
    },
    [getValues, setValue],
  );

  return {
    draft,
    updateDraft,
    isDirty: formState.isDirty,
    isSubmitted: formState.isSubmitted,
    handleSubmit,
  };
}
