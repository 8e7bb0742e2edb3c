import { memo, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, type ScrollView } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { COVER_NAMES, getCover } from "@/illustrations/covers";

import { ChipScroller } from "./Chip";
import { Cover, type CoverSource } from "./Cover";
import { Touchable } from "./Touchable";

interface CoverPickerProps {
  value: string;
  onChange: (coverRef: string) => void;
  /** An extra option before the illustrations. */
  leading?: ReactNode;
}

interface CoverOptionProps {
  source: CoverSource;
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

export const COVER_OPTION_SIZE = 58;
/** The distance between the left edges of two adjacent options. */
const OPTION_STRIDE = COVER_OPTION_SIZE + 10;
const VISIBLE_PRECEDING_OPTION_COUNT = 2;
const COVER_SOURCES = COVER_NAMES.map((coverRef) => ({ coverRef }));

export function CoverOption({
  source,
  accessibilityLabel,
  isSelected,
  onPress,
}: CoverOptionProps): ReactElement {
  const theme = useTheme();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.option, isSelected && { borderColor: theme.accent }]}
    >
      <Cover source={source} height={COVER_OPTION_SIZE} />
    </Touchable>
  );
}

export const CoverPicker = memo(function CoverPicker({
  value,
  onChange,
  leading,
}: CoverPickerProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToSelection(): void {
    const selectedIndex = COVER_SOURCES.findIndex(({ coverRef }) => coverRef === value);
    const firstVisibleIndex = Math.max(selectedIndex - VISIBLE_PRECEDING_OPTION_COUNT, 0);
    scrollRef.current?.scrollTo({ x: firstVisibleIndex * OPTION_STRIDE, animated: false });
  }

  return (
    <ChipScroller ref={scrollRef} onLayout={scrollToSelection}>
      {leading}
      {COVER_SOURCES.map((source) => (
        <CoverOption
          key={source.coverRef}
          source={source}
          accessibilityLabel={`${getCover(source.coverRef).label} cover`}
          isSelected={source.coverRef === value}
          onPress={() => onChange(source.coverRef)}
        />
      ))}
    </ChipScroller>
  );
});

const styles = StyleSheet.create({
  option: {
    marginHorizontal: -3,
    padding: 2,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADIUS.cover + SPACING.xs,
  },
});
