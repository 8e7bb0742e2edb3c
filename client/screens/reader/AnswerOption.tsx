import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { BORDER_WIDTH, BUTTON_HEIGHT, RADIUS, SPACING } from "@/constants/layout";
import type { ColorToken } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

const APPEARANCE_BY_MARK = {
  correct: { color: "success", icon: "check-circle", description: "right answer" },
  incorrect: { color: "warning", icon: "x-circle", description: "not quite" },
} satisfies Record<string, { color: ColorToken; icon: IconName; description: string }>;

export type AnswerMark = keyof typeof APPEARANCE_BY_MARK;

interface AnswerOptionProps {
  text: string;
  mark: AnswerMark | null;
  /** True for the option whose explanation is displayed. */
  isSelected: boolean;
  onPress: () => void;
}

export function AnswerOption({ text, mark, isSelected, onPress }: AnswerOptionProps): ReactElement {
  const theme = useTheme();
  const appearance = mark && APPEARANCE_BY_MARK[mark];
  const borderWidth = isSelected ? 2 * BORDER_WIDTH : BORDER_WIDTH;

  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={appearance ? `${text}, ${appearance.description}` : text}
      onPress={onPress}
      style={[
        styles.option,
        {
          backgroundColor: theme.surface,
          borderColor: theme[appearance?.color ?? "border"],
          borderWidth,
          paddingHorizontal: SPACING.lg - borderWidth,
          paddingVertical: SPACING.md - borderWidth,
        },
      ]}
    >
      <AppText variant="bodyStrong" color={appearance?.color} style={styles.text}>
        {text}
      </AppText>
      <Icon name={appearance?.icon ?? "circle"} color={appearance?.color ?? "textSecondary"} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    gap: SPACING.md,
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADIUS.cover,
  },
  text: { flex: 1 },
});
