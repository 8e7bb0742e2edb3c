import { LockSessionContext } from "@/context/LockContext";
import { useRequiredContext } from "@/context/useRequiredContext";
import type { AuthenticationResult } from "@/services/deviceAuthenticator";

/** Returns a function that shows the device's prompt. A success also satisfies the app lock. */
export function useAuthenticate(): (promptMessage: string) => Promise<AuthenticationResult> {
  return useRequiredContext(LockSessionContext, "LockSessionContext").authenticate;
}
