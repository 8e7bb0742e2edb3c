import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import { formatShortAttribution, getDailyQuote } from "@/content/quotes";
import { useToday } from "@/context/TodayContext";

export function DailyQuote(): ReactElement {
  const navigation = useNavigation();
  const quote = getDailyQuote(useToday());

  return (
    <Touchable onPress={() => navigation.navigate("Quotes")} style={styles.quote}>
      <AppText variant="label" color="textSecondary" align="center">
        Today’s quote
      </AppText>
      <AppText variant="titleItalic" align="center">
        “{quote.text}”
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {formatShortAttribution(quote)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ quote: { gap: SPACING.sm, padding: SPACING.md } });
