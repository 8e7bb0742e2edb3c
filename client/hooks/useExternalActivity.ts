import { LockSessionContext } from "@/context/LockContext";
import { useRequiredContext } from "@/context/useRequiredContext";

/**
 * Returns a function that runs a `task` which shows system UI, such as a picker or a share sheet.
 * Android reports that as leaving the app. The lock is deferred for up to a minute from the call.
 */
export function useExternalActivity(): <T>(task: () => Promise<T>) => Promise<T> {
  return useRequiredContext(LockSessionContext, "LockSessionContext").runExternalActivity;
}
