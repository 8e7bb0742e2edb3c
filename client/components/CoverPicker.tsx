import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { COVER_NAMES, getCover } from "@/illustrations/covers";

import { ChipScroller } from "./Chip";
import { Cover } from "./Cover";
import { Touchable } from "./Touchable";

interface CoverPickerProps {
  value: string;
  onChange: (coverRef: string) => void;
  /** An extra option before the illustrations. */
  leading?: ReactNode;
}

const COVER_SIZE = 58;
const COVER_SOURCES = COVER_NAMES.map((coverRef) => ({ coverRef }));

export const CoverPicker = memo(function CoverPicker({
  value,
  onChange,
  leading,
}: CoverPickerProps): ReactElement {
  const theme = useTheme();

  return (
    <ChipScroller>
      {leading}
      {COVER_SOURCES.map((source) => (
        <Touchable
          key={source.coverRef}
          role="radio"
          aria-checked={source.coverRef === value}
          aria-label={`${getCover(source.coverRef).label} cover`}
          onPress={() => onChange(source.coverRef)}
          style={[styles.option, source.coverRef === value && { borderColor: theme.accent }]}
        >
          <Cover source={source} height={COVER_SIZE} />
        </Touchable>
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
