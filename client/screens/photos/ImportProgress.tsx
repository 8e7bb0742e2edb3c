import { useEffect, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SCRIM_COLOR } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

interface ImportProgressProps {
  result: Promise<unknown>;
  onDone: () => void;
}

export function ImportProgress({ result, onDone }: ImportProgressProps): ReactElement {
  const theme = useTheme();

  useEffect(() => void result.then(onDone), [result, onDone]);

  return (
    <Animated.View entering={FadeIn.duration(160)} style={styles.scrim}>
      <Card>
        <ActivityIndicator color={theme.accent} aria-hidden />
        <AppText variant="bodyStrong" role="status">
          Adding your photo…
        </AppText>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: SCRIM_COLOR },
});
