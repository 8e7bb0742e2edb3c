import { useCallback, useEffect, useRef, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { BillingError } from "@/services/billing";

import { getErrorNotice, type StoreNotice } from "./storeNotices";

interface RequestState<Name> {
  /** The request whose spinner is showing. */
  activeRequestName: Name | null;
  notice: StoreNotice | null;
}

interface StoreRequest<Name> {
  name: Name;
  timeoutMessage: string;
  callStore: () => Promise<StoreNotice | null>;
}

/** Ends the spinner, not the request. A later response still takes effect. */
const TIMEOUT_MS = 15_000;

/** Runs one store request at a time, and turns being offline, a timeout or an error into a notice. */
export function useStoreRequest<Name extends string>(): RequestState<Name> & {
  runRequest: (request: StoreRequest<Name>) => Promise<void>;
} {
  const { networkMonitor } = useServices();
  const [state, setState] = useState<RequestState<Name>>({ activeRequestName: null, notice: null });
  const latestRequest = useRef<StoreRequest<Name> | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const clearTimer = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = undefined;
  }, []);
  useEffect(() => clearTimer, [clearTimer]);

  const runRequest = useCallback(
    async (request: StoreRequest<Name>) => {
      function showResult(notice: StoreNotice | null): void {
        if (latestRequest.current !== request) return;
        clearTimer();
        setState({ activeRequestName: null, notice });
      }

      if (timer.current !== undefined) return;
      latestRequest.current = request;
      timer.current = setTimeout(
        () => showResult({ tone: "warning", message: request.timeoutMessage }),
        TIMEOUT_MS,
      );
      setState({ activeRequestName: request.name, notice: null });
      try {
        if (!(await networkMonitor.isOnline())) throw new BillingError("offline");
        showResult(await request.callStore());
      } catch (error) {
        showResult(getErrorNotice(error));
      }
    },
    [clearTimer, networkMonitor],
  );

  return { ...state, runRequest };
}
