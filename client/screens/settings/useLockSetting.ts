import { useEffect, useState } from "react";

import { showToast } from "@/components/Toast";
import { useServices } from "@/context/ServicesContext";
import { useAuthenticate } from "@/hooks/useAuthenticate";
import { useChangeSettings, useSettings } from "@/hooks/useSettings";
import { ERROR_MESSAGE_BY_RESULT } from "@/screens/lock/authenticationMessages";

interface LockSetting {
  isEnabled: boolean;
  isAvailable: boolean;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export function useLockSetting(): LockSetting {
  const { appLifecycle, deviceAuthenticator } = useServices();
  const { lockEnabled } = useSettings();
  const changeSettings = useChangeSettings();
  const authenticateUser = useAuthenticate();
  const [isAvailable, setIsAvailable] = useState(true);

  useEffect(() => {
    function readAvailability(): void {
      void deviceAuthenticator.isAvailable().then(setIsAvailable);
    }
    readAvailability();
    return appLifecycle.subscribe((state) => {
      if (state === "active") readAvailability();
    });
  }, [appLifecycle, deviceAuthenticator]);

  async function setEnabled(isEnabled: boolean): Promise<void> {
    const result = await authenticateUser(isEnabled ? "Turn on app lock" : "Turn off app lock");
    const errorMessage = ERROR_MESSAGE_BY_RESULT[result];
    if (errorMessage) showToast({ tone: "error", message: errorMessage });
    if (result === "unavailable") setIsAvailable(false);
    if (result === "success" && (await changeSettings({ lockEnabled: isEnabled }))) {
      showToast({ message: isEnabled ? "App lock is on." : "App lock is off." });
    }
  }

  return { isEnabled: lockEnabled, isAvailable, setEnabled };
}
