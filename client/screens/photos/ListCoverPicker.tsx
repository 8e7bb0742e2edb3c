import { memo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { COVER_OPTION_SIZE, CoverOption, CoverPicker } from "@/components/CoverPicker";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { BORDER_WIDTH, RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { MoneyList } from "@/domain/schemas/list";

import { useAddPhoto } from "./useAddPhoto";

type ListCover = Pick<MoneyList, "coverType" | "coverRef">;

/** A `CoverPicker` that also offers a photo. */
export const ListCoverPicker = memo(function ListCoverPicker({
  coverType,
  coverRef,
  onChange,
}: ListCover & { onChange: (cover: ListCover) => void }): ReactElement {
  const theme = useTheme();
  const addPhoto = useAddPhoto();
  // The photo stays selectable after an illustration is chosen, because adding it again needs Plus.
  const [photoRef, setPhotoRef] = useState(coverType === "photo" ? coverRef : null);

  async function addCoverPhoto(): Promise<void> {
    const addedRef = await addPhoto();
    if (!addedRef) return;
    setPhotoRef(addedRef);
    onChange({ coverType: "photo", coverRef: addedRef });
  }

  return (
    <CoverPicker
      value={coverRef}
      onChange={(name) => onChange({ coverType: "illustration", coverRef: name })}
      leading={
        <>
          <Touchable
            aria-label="Add a cover photo"
            onPress={addCoverPhoto}
            style={[
              styles.addButton,
              { backgroundColor: theme.surface, borderColor: theme.border },
            ]}
          >
            <Icon name="camera" color="textSecondary" />
          </Touchable>
          {photoRef !== null && (
            <CoverOption
              source={{ coverType: "photo", coverRef: photoRef }}
              accessibilityLabel="Photo cover"
              isSelected={coverType === "photo"}
              onPress={() => onChange({ coverType: "photo", coverRef: photoRef })}
            />
          )}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  addButton: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: COVER_OPTION_SIZE,
    height: COVER_OPTION_SIZE,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.cover,
  },
});
