import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";
import { formatEntryAmount, getEntryTitle } from "@/domain/format/entryText";
import { formatCount } from "@/domain/format/text";
import { PARTS, type Entry, type Part } from "@/domain/schemas/entry";

import { AmountRow } from "./AmountRow";
import { Icon, IconBadge, type IconName } from "./Icon";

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
  const locale = useLocale();
  const photoCount = entry.photoRefs.length;

  return (
    <AmountRow
      title={getEntryTitle(entry)}
      details={details}
      amountText={formatEntryAmount(entry, currency, locale)}
      amountColor={entry.type === "topup" ? "success" : "textPrimary"}
      accessibilitySuffix={photoCount > 0 ? formatCount(photoCount, "photo") : undefined}
      onPress={onPress}
      badge={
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
      }
    />
  );
}

const styles = StyleSheet.create({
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
