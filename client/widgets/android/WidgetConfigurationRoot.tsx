import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { WidgetConfigurationScreenProps } from "react-native-android-widget";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { SvgXml } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Accent, Headline } from "@/components/Headline";
import { Notice } from "@/components/Notice";
import { RadioList, type Option } from "@/components/RadioList";
import { VStack } from "@/components/Stack";
import { FONT_ASSETS } from "@/constants/fontAssets";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { DeviceSettingsProvider } from "@/context/DeviceSettingsContext";
import { ServicesContext } from "@/context/ServicesContext";
import { ThemeProvider, useTheme } from "@/context/ThemeContext";
import { DEFAULT_PREFERENCES } from "@/domain/schemas/settings";
import { useBackButton } from "@/hooks/useBackButton";
import type { Services } from "@/services";

import type { ListSnapshot } from "../snapshotSchema";
import { buildWidgetImageSvg } from "../widgetImages";
import { useWidgetConfiguration } from "./useWidgetConfiguration";

const COVER_SIZE = 44;

function toOption({ id, name, imageName }: ListSnapshot): Option<string> {
  const leading = (
    <View aria-hidden style={styles.cover}>
      <SvgXml xml={buildWidgetImageSvg(imageName)} width={COVER_SIZE} height={COVER_SIZE} />
    </View>
  );
  return { value: id, label: name, leading };
}

/** Shows no amounts, because the app lock does not cover this activity. */
function WidgetConfigurationScreen(props: WidgetConfigurationScreenProps): ReactElement {
  const theme = useTheme();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Feather.font });
  const { lists, selectedListId, errorMessage, selectList, saveSelection } =
    useWidgetConfiguration(props);
  const screenStyle = [styles.screen, { backgroundColor: theme.background }];
  const cancelConfiguration = (): void => props.setResult("cancel");

  // Both activities share one JS runtime, so Back would otherwise go to the app's navigator.
  useBackButton(cancelConfiguration);

  if (!lists || !(areFontsLoaded || fontError)) return <View style={screenStyle} />;
  return (
    <SafeAreaView style={screenStyle}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="label" color="accent">
          Tuckjar widget
        </AppText>
        {lists.length === 0 ? (
          <EmptyState
            title={
              <>
                No lists <Accent>yet</Accent>.
              </>
            }
            message="Create a list in Tuckjar. Then touch and hold this widget to choose it."
          />
        ) : (
          <>
            <Headline>
              Which list goes <Accent>here</Accent>?
            </Headline>
            <RadioList
              accessibilityLabel="List"
              options={lists.map(toOption)}
              value={selectedListId}
              onChange={selectList}
            />
          </>
        )}
      </ScrollView>
      <VStack gap="xs" style={styles.footer}>
        <Notice tone="error" message={errorMessage} />
        <Button
          label={lists.length === 0 ? "Keep the widget" : "Show this list"}
          onPress={saveSelection}
        />
        <Button label="Cancel" variant="text" onPress={cancelConfiguration} />
      </VStack>
    </SafeAreaView>
  );
}

/** The React root of Android's configuration activity. It must not open the journal store. */
export function WidgetConfigurationRoot({
  services,
  ...screenProps
}: WidgetConfigurationScreenProps & { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <DeviceSettingsProvider>
          <ThemeProvider preferences={DEFAULT_PREFERENCES}>
            <StatusBar style="auto" />
            <WidgetConfigurationScreen {...screenProps} />
          </ThemeProvider>
        </DeviceSettingsProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SCREEN_MARGIN },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  cover: { borderRadius: RADIUS.cover, overflow: "hidden" },
});
