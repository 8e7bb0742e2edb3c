import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { GradientTile } from "@/components/GradientTile";
import { Icon } from "@/components/Icon";
import { HStack, VStack } from "@/components/Stack";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { Picture } from "@/content/schema";
import { useTheme } from "@/context/ThemeContext";
import { drawIllustration } from "@/illustrations/catalog";
import { Drawing } from "@/illustrations/Drawing";
import type { GradientName } from "@/illustrations/palette";

interface PagePictureProps {
  picture: Picture;
  gradientName: GradientName;
}

const MAX_DRAWING_SIZE = 124;
const CONNECTOR_SIZE = 24;
/** The column width, in points, in which a label fits at the default text size. */
const LABEL_COLUMN_WIDTH = 112;
const MIN_LABEL_SCALE = 0.85;

function ConnectorSymbol({
  layout,
  index,
}: {
  layout: Picture["layout"];
  index: number;
}): ReactElement {
  if (layout === "sequence") return <Icon name="arrow-right" size={14} />;
  const operator = index === 1 ? "+" : "=";
  return (
    <AppText variant="captionStrong" maxScale={1}>
      {layout === "versus" ? "vs" : operator}
    </AppText>
  );
}

export function PagePicture({ picture, gradientName }: PagePictureProps): ReactElement {
  const { description, layout, items } = picture;
  const surfaceStyle = { backgroundColor: useTheme().surface };
  const { width: windowWidth } = useWindowDimensions();
  const columnWidth = (windowWidth - 2 * (SCREEN_MARGIN + SPACING.xs)) / items.length;
  const drawingSize = Math.min(
    columnWidth - (layout === "row" ? SPACING.md : SPACING.xl),
    MAX_DRAWING_SIZE,
  );

  return (
    <View accessible role="img" aria-label={description}>
      <GradientTile gradientName={gradientName} style={styles.tile}>
        <HStack align="flex-start" style={styles.items}>
          {items.map(({ illustration, label }, index) => (
            <VStack key={index} fill align="center" gap="xs">
              <Drawing markup={drawIllustration(illustration)} size={drawingSize} />
              {label !== undefined && (
                <View style={[styles.label, surfaceStyle]}>
                  <AppText
                    variant="captionStrong"
                    align="center"
                    maxScale={Math.max(columnWidth / LABEL_COLUMN_WIDTH, MIN_LABEL_SCALE)}
                  >
                    {label}
                  </AppText>
                </View>
              )}
              {index > 0 && layout !== "row" && (
                <View
                  style={[
                    styles.connector,
                    surfaceStyle,
                    { top: (drawingSize - CONNECTOR_SIZE) / 2 },
                  ]}
                >
                  <ConnectorSymbol layout={layout} index={index} />
                </View>
              )}
            </VStack>
          ))}
        </HStack>
      </GradientTile>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.lg, borderRadius: RADIUS.card },
  items: { alignSelf: "stretch" },
  label: {
    maxWidth: "96%",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: SPACING.sm,
  },
  connector: {
    position: "absolute",
    left: -CONNECTOR_SIZE / 2,
    width: CONNECTOR_SIZE,
    height: CONNECTOR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
