import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

import { showToast } from "@/components/Toast";
import { LockSession } from "@/context/LockSession";
import { useServices } from "@/context/ServicesContext";
import { useChangeSettings, useSettings } from "@/hooks/useSettings";

import { ERROR_MESSAGE_BY_RESULT } from "./authenticationMessages";

interface AppLock {
  session: LockSession;
  isLocked: boolean;
  /** Also true while the app is unlocked but not in front, as in the app switcher. */
  isCovered: boolean;
  isPrompting: boolean;
  errorMessage: string | undefined;
  requestUnlock: () => Promise<void>;
}

function useLockSession(): LockSession {
  const services = useServices();
  const { appLifecycle } = services;
  const [session] = useState(() => new LockSession(services));

  useEffect(() => {
    // The state can change between the first render and this subscription.
    session.handleLifecycleChange(appLifecycle.getState());
    return appLifecycle.subscribe(session.handleLifecycleChange);
  }, [appLifecycle, session]);

  return session;
}

function useScreenPrivacy(isEnabled: boolean): void {
  const { screenPrivacy } = useServices();

  useEffect(() => {
    if (!isEnabled) return undefined;
    void screenPrivacy.setEnabled(true);
    // This rejects if Android has destroyed the activity, whose window flag is then gone too.
    return () => void screenPrivacy.setEnabled(false).catch(() => undefined);
  }, [isEnabled, screenPrivacy]);
}

export function useAppLock(): AppLock {
  const { lockEnabled } = useSettings();
  const changeSettings = useChangeSettings();
  const session = useLockSession();
  const { isAuthenticated, isAppActive, isPrompting, lastResult } = useSyncExternalStore(
    session.subscribe,
    session.getState,
  );
  const isLocked = lockEnabled && !isAuthenticated && lastResult !== "unavailable";
  const isFirstPromptDue = isLocked && isAppActive && lastResult === null;

  async function requestUnlock(): Promise<void> {
    if ((await session.authenticate("Unlock Tuckjar")) !== "unavailable") return;
    await changeSettings({ lockEnabled: false });
    showToast({
      tone: "info",
      message: "App lock is off because this phone no longer has a passcode.",
    });
  }
  const showFirstPrompt = useEffectEvent(requestUnlock);

  useScreenPrivacy(lockEnabled);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  useEffect(() => {
    if (isFirstPromptDue) void showFirstPrompt();
  }, [isFirstPromptDue]);

  return {
    session,
    isLocked,
    isCovered: isLocked || (lockEnabled && !isAppActive),
    isPrompting,
    errorMessage: lastResult && !isPrompting ? ERROR_MESSAGE_BY_RESULT[lastResult] : undefined,
    requestUnlock,
  };
}
