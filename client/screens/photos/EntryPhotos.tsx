import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useConfirm } from "@/components/ConfirmDialog";
import { IconButton } from "@/components/IconButton";
import { Photo } from "@/components/Photo";
import { HStack } from "@/components/Stack";
import { showToast } from "@/components/Toast";
import { Touchable } from "@/components/Touchable";
import { RADIUS } from "@/constants/layout";
import { MAX_PHOTOS_PER_ENTRY } from "@/domain/limits";
import { usePlus } from "@/hooks/usePlus";

import { usePhotoViewer } from "./PhotoViewer";
import { useAddPhoto } from "./useAddPhoto";

interface EntryPhotosProps {
  photoRefs: readonly string[];
  onChange: (photoRefs: string[]) => void;
}

export function AddPhotoButton({ photoRefs, onChange }: EntryPhotosProps): ReactElement {
  const addPhoto = useAddPhoto();
  const { isActive: isPlusActive } = usePlus();

  async function handlePress(): Promise<void> {
    // Without Plus, removing a photo would not make room for another.
    if (isPlusActive && photoRefs.length >= MAX_PHOTOS_PER_ENTRY) {
      showToast({
        tone: "info",
        message: `An entry holds ${MAX_PHOTOS_PER_ENTRY} photos. Open one to remove it.`,
      });
      return;
    }
    const photoRef = await addPhoto();
    if (photoRef) onChange([...photoRefs, photoRef]);
  }

  // On a small phone the thumbnails are scrolled out of view, so the button also marks them.
  const variant = photoRefs.length > 0 ? "accent" : "plain";
  return (
    <IconButton
      icon="camera"
      variant={variant}
      accessibilityLabel="Add a photo"
      onPress={handlePress}
    />
  );
}

export function EntryThumbnails({ photoRefs, onChange }: EntryPhotosProps): ReactElement {
  const viewPhotos = usePhotoViewer();
  const requestConfirmation = useConfirm();

  async function openViewer(initialIndex: number): Promise<void> {
    const result = await viewPhotos({ photoRefs, initialIndex, canRemove: true });
    if (!result) return;
    const isConfirmed = await requestConfirmation({
      title: "Remove this photo?",
      message: "It comes off the entry when you save.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) onChange(photoRefs.filter((_, index) => index !== result.removedIndex));
  }

  return (
    <HStack gap="sm">
      {photoRefs.map((photoRef, index) => (
        <Touchable
          key={index}
          aria-label={`View photo ${index + 1}`}
          onPress={() => openViewer(index)}
        >
          <Photo photoRef={photoRef} style={styles.thumbnail} />
        </Touchable>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: RADIUS.cover },
});
