import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IsLockedContext, LockSessionContext } from "@/context/LockContext";

import { LockScreen, PrivacyCover } from "./LockScreen";
import { useAppLock } from "./useAppLock";

/** Hides `children` while the app is locked. They stay mounted, so drafts survive. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { session, isLocked, isCovered, isPrompting, errorMessage, requestUnlock } = useAppLock();

  return (
    <LockSessionContext value={session}>
      <View
        style={[styles.content, isCovered && styles.hidden]}
        aria-hidden={isCovered}
        collapsable={false}
      >
        <IsLockedContext value={isLocked}>{children}</IsLockedContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill} role="dialog" aria-modal aria-label="App lock">
          {isLocked ? (
            <LockScreen
              isPrompting={isPrompting}
              errorMessage={errorMessage}
              onUnlock={requestUnlock}
            />
          ) : (
            <PrivacyCover />
          )}
        </View>
      )}
    </LockSessionContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: "none"` would destroy the native views, and with them each scroll offset.
  hidden: { opacity: 0, pointerEvents: "none" },
});
