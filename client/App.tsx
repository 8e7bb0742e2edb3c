import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { SystemAppearance } from "@/components/SystemAppearance";
import { ToastHost } from "@/components/Toast";
import { FONT_ASSETS } from "@/constants/fontAssets";
import { DeviceSettingsProvider } from "@/context/DeviceSettingsContext";
import { OverlayProvider } from "@/context/OverlayContext";
import { ServicesContext } from "@/context/ServicesContext";
import { ThemeProvider } from "@/context/ThemeContext";
import { TodayProvider } from "@/context/TodayContext";
import { useJournalStore } from "@/hooks/useJournalStore";
import { useSettings } from "@/hooks/useSettings";
import { DeepLinkHandler } from "@/navigation/DeepLinkHandler";
import { RootNavigator } from "@/navigation/RootNavigator";
import { LockGate } from "@/screens/lock/LockGate";
import { PlusStatusSync } from "@/screens/plus/PlusStatusSync";
import { RecoveryGate } from "@/screens/recovery/RecoveryGate";
import { ReminderSync } from "@/screens/reminders/ReminderSync";
import type { Services } from "@/services";
import { WidgetSync } from "@/widgets/WidgetSync";

void SplashScreen.preventAutoHideAsync();

function AppContent({ onRetryLoad }: { onRetryLoad: () => Promise<void> }): ReactElement {
  const settings = useSettings();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider preferences={settings}>
      <SystemAppearance followsSystemTheme={settings.followsSystemTheme} />
      <LockGate>
        <OverlayProvider>
          <ErrorBoundary>
            <RecoveryGate onRetryLoad={onRetryLoad}>
              <PlusStatusSync />
              <RootNavigator />
              <DeepLinkHandler />
              <ReminderSync />
              <WidgetSync />
            </RecoveryGate>
          </ErrorBoundary>
        </OverlayProvider>
        <ToastHost />
      </LockGate>
    </ThemeProvider>
  );
}

/** Keeps the splash screen up until the fonts and the journal have loaded. */
function AppLoader(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Feather.font });
  const { store, retryLoad } = useJournalStore();

  if (!store || !(areFontsLoaded || fontError)) return null;
  return (
    <Provider store={store}>
      <AppContent onRetryLoad={retryLoad} />
    </Provider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceSettingsProvider>
            <TodayProvider>
              <AppLoader />
            </TodayProvider>
          </DeviceSettingsProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
