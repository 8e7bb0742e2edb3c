import type { ComponentPropsWithRef, PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  /** Follows `label` and is never truncated. */
  suffix?: string;
  /** Highlights the chip. Without `hasMenu`, passing it also makes the chip a toggle. */
  isSelected?: boolean;
  /** Shows a chevron, for a chip that opens a picker. */
  hasMenu?: boolean;
}

const MAX_SCALE = 1.7;

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  suffix,
  isSelected,
  hasMenu,
}: ChipProps): ReactElement {
  const theme = useTheme();
  const isToggle = isSelected !== undefined && !hasMenu;
  const contentColor = isSelected ? "onInverse" : "textPrimary";
  const colors = isSelected
    ? { backgroundColor: theme.inverseSurface, borderColor: theme.inverseSurface }
    : { backgroundColor: theme.surface, borderColor: theme.border };

  return (
    <Touchable
      role={isToggle ? "checkbox" : "button"}
      aria-checked={isToggle ? isSelected : undefined}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, colors]}>
        {icon && <Icon name={icon} size={15} color={contentColor} />}
        <AppText
          variant="captionStrong"
          color={contentColor}
          numberOfLines={1}
          maxScale={MAX_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {suffix !== undefined && (
          <AppText variant="captionStrong" color={contentColor} maxScale={MAX_SCALE}>
            {suffix}
          </AppText>
        )}
        {hasMenu && <Icon name="chevron-down" size={15} color={contentColor} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row that extends to the screen's edges. */
export function ChipScroller(
  props: Pick<ComponentPropsWithRef<typeof ScrollView>, "children" | "ref" | "onLayout">,
): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
      {...props}
    />
  );
}

/** A wrapping row of chips. Their touch targets provide the vertical gap. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 280,
    flexShrink: 1,
    paddingVertical: SPACING.xs,
    justifyContent: "center",
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
