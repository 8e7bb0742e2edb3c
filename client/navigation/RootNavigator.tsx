import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { isDarkTheme } from "@/constants/theme";
import { useOverlay } from "@/context/OverlayContext";
import { useTheme } from "@/context/ThemeContext";
import { useSettings } from "@/hooks/useSettings";
import { CheckPurchaseScreen } from "@/screens/checkPurchase/CheckPurchaseScreen";
import { EntryEditorScreen } from "@/screens/entryEditor/EntryEditorScreen";
import { ListDetailScreen } from "@/screens/listDetail/ListDetailScreen";
import { ListEditorScreen } from "@/screens/listEditor/ListEditorScreen";
import { MatchWalletScreen } from "@/screens/matchWallet/MatchWalletScreen";
import { OnboardingScreen } from "@/screens/onboarding/OnboardingScreen";
import { ResetPreviewScreen } from "@/screens/resetPreview/ResetPreviewScreen";

import { navigationRef, type RootStackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const { onboardingCompleted } = useSettings();
  const { dismissOverlays } = useOverlay();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDarkTheme(theme),
      colors: { ...DefaultTheme.colors, background: theme.background },
    }),
    [theme],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onStateChange={dismissOverlays}
    >
      <Stack.Navigator
        initialRouteName={onboardingCompleted ? "Tabs" : "Onboarding"}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ListDetail" component={ListDetailScreen} />

        {/* Editors are pushed, not presented: a native modal would appear above the lock screen. */}
        <Stack.Group
          screenOptions={{
            animation: isMotionReduced ? "none" : "slide_from_bottom",
            animationDuration: 280,
          }}
        >
          <Stack.Screen name="ListEditor" component={ListEditorScreen} />
          <Stack.Screen name="ResetPreview" component={ResetPreviewScreen} />
          <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
          <Stack.Screen name="CheckPurchase" component={CheckPurchaseScreen} />
          <Stack.Screen name="MatchWallet" component={MatchWalletScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
