import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";
import { formatEntryAmount, getEntryTitle } from "@/domain/format/entryText";
import { formatCount } from "@/domain/format/text";
import { PARTS, type Entry, type Part } from "@/domain/schemas/entry";

import { AppText } from "./AppText";
import { Icon, IconBadge, type IconName } from "./Icon";
import { VStack } from "./Stack";
import { Touchable } from "./Touchable";
import { useIsCompact } from "./useIsCompact";

interface EntryRowProps {
  entry: Entry;
  currency: string;
  /** The line under the title, usually from `getEntryDetails`. */
  details: string;
  onPress?: () => void;
}

const PART_ICONS: Record<Part, IconName> = {
  essentials: "shopping-bag",
  fun: "smile",
  later: "clock",
};

function getBadge(entry: Entry, theme: Theme): { name: IconName; color: string } {
  if (entry.isAdjustment) return { name: "sliders", color: theme.textSecondary };
  switch (entry.type) {
    case "topup":
      return { name: "arrow-down-left", color: theme.success };
    case "note":
      return { name: "edit-3", color: theme.textSecondary };
    case "transfer":
      return { name: "repeat", color: theme.chart[4] };
    case "purchase":
      return entry.part
        ? { name: PART_ICONS[entry.part], color: theme.chart[PARTS.indexOf(entry.part)] }
        : { name: "tag", color: theme.chart[3] };
  }
}

export function EntryRow({ entry, currency, details, onPress }: EntryRowProps): ReactElement {
  const theme = useTheme();
  const isCompact = useIsCompact();
  const title = getEntryTitle(entry);
  const amountText = formatEntryAmount(entry, currency, useLocale());
  const photoCount = entry.photoRefs.length;
  const photoLabel = photoCount > 0 && formatCount(photoCount, "photo");
  const amount = amountText !== "" && (
    <AppText variant="title" color={entry.type === "topup" ? "success" : "textPrimary"}>
      {amountText}
    </AppText>
  );

  const content = (
    <>
      <View>
        <IconBadge {...getBadge(entry, theme)} />
        {photoCount > 0 && (
          <View
            style={[
              styles.photoMark,
              { backgroundColor: theme.accent, borderColor: theme.surface },
            ]}
          >
            <Icon name="camera" size={10} color="onAccent" />
          </View>
        )}
      </View>
      <VStack fill>
        <AppText variant="bodyStrong" numberOfLines={onPress ? 2 : undefined}>
          {title}
        </AppText>
        {details !== "" && (
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        )}
        {isCompact && amount}
      </VStack>
      {!isCompact && amount}
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={[title, details, amountText, photoLabel].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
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
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  photoMark: {
    position: "absolute",
    right: -6,
    bottom: -SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
