import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Spinner } from "@/components/Spinner";
import { SCRIM_COLOR } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface ImportProgressProps {
  result: Promise<unknown>;
  onDone: () => void;
}

const PROGRESS_MESSAGE = "Adding your photo…";

export function ImportProgress({ result, onDone }: ImportProgressProps): ReactElement {
  useAnnouncement(PROGRESS_MESSAGE);

  useEffect(() => void result.then(onDone), [result, onDone]);

  return (
    <Animated.View entering={FadeIn.duration(160)} style={styles.scrim}>
      <Card>
        <Spinner />
        <AppText variant="bodyStrong" role="status">
          {PROGRESS_MESSAGE}
        </AppText>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: SCRIM_COLOR },
});
