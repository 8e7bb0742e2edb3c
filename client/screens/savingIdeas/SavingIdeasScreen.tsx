import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { Chip, ChipScroller } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { Accent, Headline } from "@/components/Headline";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { VStack } from "@/components/Stack";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { GUIDES } from "@/content/catalog";
import { searchGuides } from "@/content/guideSearch";
import { TOPIC_LABELS, TOPICS, type Topic } from "@/content/topics";
import { formatCount } from "@/domain/format/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useContentProgress } from "@/hooks/useContentProgress";
import { useIsCompact } from "@/hooks/useIsCompact";

import { GUIDE_CARD_MARGIN, GuideCard } from "./GuideCard";

function TopicChips({
  selectedTopic,
  onChange,
}: {
  selectedTopic: Topic | null;
  onChange: (topic: Topic | null) => void;
}): ReactElement {
  return (
    <ChipScroller>
      <Chip label="All" isSelected={selectedTopic === null} onPress={() => onChange(null)} />
      {TOPICS.map((topic) => (
        <Chip
          key={topic}
          label={TOPIC_LABELS[topic]}
          isSelected={topic === selectedTopic}
          onPress={() => onChange(topic === selectedTopic ? null : topic)}
        />
      ))}
    </ChipScroller>
  );
}

function NoMatchesState({
  selectedTopic,
  onReset,
}: {
  selectedTopic: Topic | null;
  onReset: () => void;
}): ReactElement {
  return (
    <EmptyState
      title={
        <>
          Nothing <Accent>matches that</Accent>.
        </>
      }
      message={
        selectedTopic
          ? `Not in ${TOPIC_LABELS[selectedTopic]}, anyway. Try another topic or another word.`
          : "Try another word, like “snack” or “sale.”"
      }
    >
      <Button label="Show all ideas" variant="secondary" onPress={onReset} />
    </EmptyState>
  );
}

export function SavingIdeasScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const columnCount = useIsCompact() ? 1 : 2;
  const progressById = useContentProgress();
  const [query, setQuery] = useState("");
  const [selectedTopic, setSelectedTopic] = useState<Topic | null>(null);
  const guides = useMemo(() => searchGuides(GUIDES, query, selectedTopic), [query, selectedTopic]);
  useAnnouncement(guides.length < GUIDES.length ? formatCount(guides.length, "idea") : null);

  function clearFilters(): void {
    setQuery("");
    setSelectedTopic(null);
  }

  const header = (
    <VStack gap="md" style={styles.header}>
      <Headline>
        Thirty ways to <Accent>keep more</Accent>.
      </Headline>
      <SearchField placeholder="Search ideas" value={query} onChangeText={setQuery} />
      <TopicChips selectedTopic={selectedTopic} onChange={setSelectedTopic} />
    </VStack>
  );

  return (
    <Screen title="Saving ideas" isScrollable={false}>
      <FlashList
        data={guides}
        extraData={progressById}
        numColumns={columnCount}
        keyExtractor={(guide) => guide.id}
        renderItem={({ item }) => <GuideCard guide={item} progress={progressById.get(item.id)} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoMatchesState selectedTopic={selectedTopic} onReset={clearFilters} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN - GUIDE_CARD_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: GUIDE_CARD_MARGIN, paddingTop: SPACING.sm },
});
