import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useMemo, type ReactElement, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useToday } from "@/context/TodayContext";
import { formatRelativeDate } from "@/domain/format/dateFormat";
import type { Entry } from "@/domain/schemas/entry";

import { CardSegment } from "./Card";
import { SectionLabel } from "./SectionLabel";

interface EntryListProps {
  /** Oldest first, as the store holds them. They are displayed newest first. */
  entries: readonly Entry[];
  renderRow: (entry: Entry) => ReactElement;
  /** Scrolls with the list, above the entries. */
  header: ReactElement;
  emptyState?: ReactElement;
  hasDayLabels?: boolean;
  listRef?: Ref<FlashListRef<Entry>>;
}

/** A virtualized list of entries with one card per day. Use it in a `Screen` that is not scrollable. */
export function EntryList({
  entries,
  renderRow,
  header,
  emptyState,
  hasDayLabels = true,
  listRef,
}: EntryListProps): ReactElement {
  const today = useToday();
  const insets = useSafeAreaInsets();
  const displayedEntries = useMemo(() => [...entries].reverse(), [entries]);

  // A row finds its day's bounds from its neighbors, so no pass over all entries is needed.
  function renderItem({ item: entry, index }: ListRenderItemInfo<Entry>): ReactElement {
    const isFirstOfDay = displayedEntries[index - 1]?.date !== entry.date;
    const isLastOfDay = displayedEntries[index + 1]?.date !== entry.date;
    return (
      <View>
        {hasDayLabels && isFirstOfDay && (
          <SectionLabel style={styles.dayLabel}>
            {formatRelativeDate(entry.date, today)}
          </SectionLabel>
        )}
        <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
          {renderRow(entry)}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={displayedEntries}
      keyExtractor={(entry) => entry.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState && <View style={styles.emptyState}>{emptyState}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: SPACING.sm,
        paddingBottom: insets.bottom + SCREEN_MARGIN,
      }}
    />
  );
}

const styles = StyleSheet.create({
  dayLabel: { marginTop: SPACING.xl, marginBottom: SPACING.md },
  emptyState: { marginTop: SPACING.lg },
});
