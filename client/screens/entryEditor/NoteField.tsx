import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Accent, Headline } from "@/components/Headline";
import { NoteInput } from "@/components/NoteInput";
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
      <NoteInput
        placeholder={PLACEHOLDERS[draft.type]}
        multiline={isNoteEntry}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
        trailing={
          allowsPhotos && <AddPhotoButton photoRefs={draft.photoRefs} onChange={setPhotoRefs} />
        }
      />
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

const styles = StyleSheet.create({ headline: { marginVertical: SPACING.md } });
