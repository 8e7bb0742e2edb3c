import { useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { CoverOption } from "@/components/CoverPicker";
import { Headline } from "@/components/Headline";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Photo } from "@/components/Photo";
import { HStack, VStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { useOverlay } from "@/context/OverlayContext";

import { PhotoOverlay } from "./PhotoOverlay";

interface ViewerOptions {
  photoRefs: readonly string[];
  initialIndex?: number;
  canRemove?: boolean;
}

/** `removedIndex` is the photo that the user asked to remove. */
type ViewerResult = { removedIndex: number } | null;

const MAX_ZOOM_SCALE = 3;

function MissingPhoto(): ReactElement {
  return (
    <VStack gap="sm" align="center" style={styles.missingPhoto}>
      <Icon name="image" size={40} color="textSecondary" />
      <Headline variant="subheadline" align="center">
        This photo is missing.
      </Headline>
      <AppText color="textSecondary" align="center">
        It isn’t on this phone. A backup that has it can bring it back.
      </AppText>
    </VStack>
  );
}

function PhotoViewer({
  photoRefs,
  initialIndex = 0,
  canRemove,
  onClose,
}: ViewerOptions & { onClose: (result: ViewerResult) => void }): ReactElement {
  const [{ width, height }, setPageSize] = useState({ width: 0, height: 0 });
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const scrollToPhoto = (index: number, animated: boolean): void =>
    pagerRef.current?.scrollTo({ x: index * width, animated });

  return (
    <PhotoOverlay
      title={`Photo ${currentIndex + 1} of ${photoRefs.length}`}
      onDismiss={() => onClose(null)}
      headerActions={
        canRemove && (
          <IconButton
            icon="trash-2"
            accessibilityLabel="Remove photo"
            onPress={() => onClose({ removedIndex: currentIndex })}
          />
        )
      }
    >
      <ScrollView
        ref={pagerRef}
        style={styles.pager}
        horizontal
        pagingEnabled
        bounces={false}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}
        onContentSizeChange={() => scrollToPhoto(currentIndex, false)}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / Math.max(width, 1)))
        }
      >
        {photoRefs.map((photoRef, index) => (
          <View key={index} aria-hidden={index !== currentIndex} style={{ width, height }}>
            <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.photo}>
              <Photo
                photoRef={photoRef}
                contentFit="contain"
                placeholder={<MissingPhoto />}
                style={styles.photo}
              />
            </ScrollView>
          </View>
        ))}
      </ScrollView>
      {photoRefs.length > 1 && (
        <HStack gap="sm" justify="center" role="radiogroup" aria-label="Photos">
          {photoRefs.map((coverRef, index) => (
            <CoverOption
              key={index}
              source={{ coverType: "photo", coverRef }}
              accessibilityLabel={`Photo ${index + 1}`}
              isSelected={index === currentIndex}
              onPress={() => scrollToPhoto(index, !isMotionReduced)}
            />
          ))}
        </HStack>
      )}
    </PhotoOverlay>
  );
}

/** Returns a function that shows photos full screen. */
export function usePhotoViewer(): (options: ViewerOptions) => Promise<ViewerResult> {
  const { openOverlay } = useOverlay();
  return (options) =>
    openOverlay<ViewerResult>((closeOverlay) => (
      <PhotoViewer {...options} onClose={closeOverlay} />
    ));
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  photo: { flexGrow: 1 },
  missingPhoto: { paddingHorizontal: SPACING.xxl },
});
