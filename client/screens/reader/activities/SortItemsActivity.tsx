import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn, FadeInRight } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { playLightHaptic } from "@/components/haptics";
import { Icon } from "@/components/Icon";
import { InverseCard } from "@/components/InverseCard";
import { HStack, VStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { getSortFeedback, type SortCategory, type SortFeedback } from "@/content/sortFeedback";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import type { ActivityProps } from "./activityProps";

const CATEGORIES: readonly SortCategory[] = ["first", "second"];

function SortedItem({
  feedback,
  isLatest,
}: {
  feedback: SortFeedback;
  isLatest: boolean;
}): ReactElement {
  const { text, isAccepted, verdict, explanation } = feedback;

  return (
    <Animated.View entering={FadeIn.duration(200)}>
      <Card accessible isTinted={isLatest}>
        <HStack gap="md">
          <Icon
            name={isAccepted ? "check-circle" : "x-circle"}
            color={isAccepted ? "success" : "warning"}
          />
          <VStack fill gap="xs">
            <AppText variant="caption" color="textSecondary">
              {text}
            </AppText>
            <AppText>
              <AppText variant="bodyStrong">{verdict}</AppText> {explanation}
            </AppText>
          </VStack>
        </HStack>
      </Card>
    </Animated.View>
  );
}

export function SortItemsActivity({
  activity,
}: Pick<ActivityProps<"sortItems">, "activity">): ReactElement {
  const { items, categories } = activity;
  // Newest first, so that the latest explanation is next to the buttons.
  const [sortedItems, setSortedItems] = useState<SortFeedback[]>([]);
  const itemIndex = sortedItems.length;
  const currentItem = items.at(itemIndex);
  const latestItem = sortedItems.at(0);
  const cardText = currentItem?.text ?? "All sorted.";
  useAnnouncement(
    latestItem ? `${latestItem.verdict} ${latestItem.explanation} ${cardText}` : null,
  );

  function sortItem(category: SortCategory): void {
    playLightHaptic();
    setSortedItems([getSortFeedback(activity, itemIndex, category), ...sortedItems]);
  }

  return (
    <>
      <InverseCard>
        <AppText variant="label" color="onInverseSecondary">
          {currentItem ? `Card ${itemIndex + 1} of ${items.length}` : `${items.length} cards`}
        </AppText>
        <Animated.View key={itemIndex} entering={FadeInRight.duration(200)} style={styles.cardText}>
          <AppText variant="title" color="onInverse">
            {cardText}
          </AppText>
        </Animated.View>
        <HStack wrap gap="sm">
          {currentItem ? (
            CATEGORIES.map((category) => (
              <Button
                key={category}
                fill
                variant="onInverse"
                label={categories[category]}
                onPress={() => sortItem(category)}
              />
            ))
          ) : (
            <Button
              fill
              variant="onInverse"
              label="Sort again"
              onPress={() => setSortedItems([])}
            />
          )}
        </HStack>
      </InverseCard>
      {sortedItems.map((feedback) => (
        <SortedItem key={feedback.text} feedback={feedback} isLatest={feedback === latestItem} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // Three lines high, so that the buttons stay under the thumb from card to card.
  cardText: { minHeight: 100, justifyContent: "center", paddingVertical: SPACING.sm },
});
