import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppTextInput } from "@/components/AppTextInput";
import { Card } from "@/components/Card";
import { Accent, Headline } from "@/components/Headline";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { SPACING } from "@/constants/layout";
import { isPurchaseOrTopUp } from "@/domain/forms/entryDraft";
import type { EntryType } from "@/domain/schemas/entry";

import type { EntryForm } from "./useEntryForm";
import { AddPhotoButton, EntryThumbnails } from "../photos/EntryPhotos";

const PLACEHOLDERS: Record<EntryType, string> = {
  purchase: "What was it?",
  topup: "Where’s it from?",
  transfer: "What’s it for?",
  note: "A price you saw, who owes who, a plan for next week…",
};

export function NoteField({ form }: { form: EntryForm }): ReactElement {
  const { draft, updateDraft, errors, isSubmitted } = form;
  const isNoteEntry = draft.type === "note";
  const allowsPhotos = isPurchaseOrTopUp(draft);
  const hasPhotos = draft.photoRefs.length > 0;
  const setPhotoRefs = (photoRefs: string[]): void => updateDraft({ photoRefs });

  return (
    <>
      {isNoteEntry && (
        <Headline style={styles.headline}>
          Something to <Accent>remember</Accent>?
        </Headline>
      )}
      <Card isPadded={false} style={styles.field}>
        {!isNoteEntry && <Icon name="edit-3" size={17} color="textSecondary" />}
        <AppTextInput
          aria-label="Note"
          placeholder={PLACEHOLDERS[draft.type]}
          multiline={isNoteEntry}
          submitBehavior="blurAndSubmit"
          value={draft.note}
          onChangeText={(note) => updateDraft({ note })}
          style={isNoteEntry && styles.multiline}
        />
        {allowsPhotos && <AddPhotoButton photoRefs={draft.photoRefs} onChange={setPhotoRefs} />}
      </Card>
      <Notice tone="error" message={isSubmitted || draft.note !== "" ? errors.note : null} />
      {hasPhotos && allowsPhotos && (
        <EntryThumbnails photoRefs={draft.photoRefs} onChange={setPhotoRefs} />
      )}
      {hasPhotos && !allowsPhotos && (
        <Notice tone="warning" message={`Saving this as a ${draft.type} removes its photos.`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { marginVertical: SPACING.md },
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  multiline: {
    minHeight: 140,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
    paddingRight: SPACING.md,
    textAlignVertical: "top",
  },
});
