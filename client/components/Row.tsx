import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { HStack, VStack } from "./Stack";
import { Touchable, type TouchableProps } from "./Touchable";

export interface RowProps extends Pick<TouchableProps, "role" | "aria-checked" | "disabled"> {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** One line of a `RowGroup`: a label on the left and its value on the right. */
export function Row({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
  ...touchableProps
}: RowProps): ReactElement {
  const hasChevron = trailing === undefined && onPress && !isDestructive;
  const content = (
    <>
      {icon && <Icon name={icon} size={18} color={isDestructive ? "error" : "textPrimary"} />}
      {leading}
      <VStack fill>
        <HStack wrap justify="space-between" style={styles.labelLine}>
          <AppText
            variant="bodyStrong"
            color={isDestructive ? "error" : "textPrimary"}
            style={styles.text}
          >
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="textSecondary" style={styles.text}>
              {value}
            </AppText>
          )}
        </HStack>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </VStack>
      {hasChevron ? <Icon name="chevron-right" size={16} color="textSecondary" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[label, value, description].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labelLine: { columnGap: SPACING.md },
  text: { flexShrink: 1 },
});
