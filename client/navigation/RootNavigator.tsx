import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { isDarkTheme } from "@/constants/theme";
import { useOverlay } from "@/context/OverlayContext";
import { useTheme } from "@/context/ThemeContext";
import { useSettings } from "@/hooks/useSettings";
import { AboutScreen } from "@/screens/about/AboutScreen";
import { BillEditorScreen } from "@/screens/bills/BillEditorScreen";
import { BillsScreen } from "@/screens/bills/BillsScreen";
import { CalendarScreen } from "@/screens/calendar/CalendarScreen";
import { CheckPurchaseScreen } from "@/screens/checkPurchase/CheckPurchaseScreen";
import { EntryEditorScreen } from "@/screens/entryEditor/EntryEditorScreen";
import { ForecastScreen } from "@/screens/forecast/ForecastScreen";
import { ContributionEditorScreen } from "@/screens/goals/ContributionEditorScreen";
import { GoalDetailScreen } from "@/screens/goals/GoalDetailScreen";
import { GoalEditorScreen } from "@/screens/goals/GoalEditorScreen";
import { HistoryScreen } from "@/screens/history/HistoryScreen";
import { JarPlanEditorScreen } from "@/screens/jars/JarPlanEditorScreen";
import { JarsScreen } from "@/screens/jars/JarsScreen";
import { ListDetailScreen } from "@/screens/listDetail/ListDetailScreen";
import { ListEditorScreen } from "@/screens/listEditor/ListEditorScreen";
import { MatchWalletScreen } from "@/screens/matchWallet/MatchWalletScreen";
import { MoneyStoryScreen } from "@/screens/moneyStory/MoneyStoryScreen";
import { OnboardingScreen } from "@/screens/onboarding/OnboardingScreen";
import { PaywallScreen } from "@/screens/plus/PaywallScreen";
import { PlusTermsScreen } from "@/screens/plus/PlusTermsScreen";
import { PlusToolsScreen } from "@/screens/plus/PlusToolsScreen";
import { SubscriptionScreen } from "@/screens/plus/SubscriptionScreen";
import { QuotesScreen } from "@/screens/quotes/QuotesScreen";
import { RemindersScreen } from "@/screens/reminders/RemindersScreen";
import { ResetPreviewScreen } from "@/screens/resetPreview/ResetPreviewScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { WidgetHelpScreen } from "@/screens/widgetHelp/WidgetHelpScreen";
import { YearInViewScreen } from "@/screens/yearInView/YearInViewScreen";

import { loadReaderScreen, loadSavingIdeasScreen } from "./lazyScreens";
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
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? "none" : "default",
          // iOS 26 otherwise goes back on any drag to the right, including one across a chart.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />

        <Stack.Screen name="ListDetail" component={ListDetailScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Jars" component={JarsScreen} />

        <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />

        <Stack.Screen name="SavingIdeas" getComponent={loadSavingIdeasScreen} />
        <Stack.Screen name="Quotes" component={QuotesScreen} />

        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
        <Stack.Screen name="About" component={AboutScreen} />

        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="PlusTerms" component={PlusTermsScreen} />

        <Stack.Screen name="PlusTools" component={PlusToolsScreen} />
        <Stack.Screen name="Bills" component={BillsScreen} />
        <Stack.Screen name="Forecast" component={ForecastScreen} />
        <Stack.Screen name="YearInView" component={YearInViewScreen} />
        <Stack.Screen name="CalendarMonth" component={CalendarScreen} />
        <Stack.Screen name="MoneyStory" component={MoneyStoryScreen} />

        {/* Editors are pushed, not presented: a native modal would appear above the lock screen. */}
        <Stack.Group
          screenOptions={{
            animation: isMotionReduced ? "none" : "slide_from_bottom",
            animationDuration: 280,
          }}
        >
          <Stack.Screen name="ListEditor" component={ListEditorScreen} />
          <Stack.Screen name="ResetPreview" component={ResetPreviewScreen} />
          <Stack.Screen name="JarPlanEditor" component={JarPlanEditorScreen} />
          <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
          <Stack.Screen name="CheckPurchase" component={CheckPurchaseScreen} />
          <Stack.Screen name="MatchWallet" component={MatchWalletScreen} />
          <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
          <Stack.Screen name="ContributionEditor" component={ContributionEditorScreen} />
          <Stack.Screen name="BillEditor" component={BillEditorScreen} />

          <Stack.Screen name="Reader" getComponent={loadReaderScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
