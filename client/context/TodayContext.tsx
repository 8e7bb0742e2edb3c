import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";

import { toIsoDate, type IsoDate } from "@/domain/dates";

import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

const MILLISECONDS_PER_MINUTE = 60_000;

const TodayContext = createContext<IsoDate | null>(null);

/** Reads the date on resume and at each full minute, which covers midnight and time zone changes. */
export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const { appLifecycle, clock } = useServices();
  const [today, setToday] = useState(() => toIsoDate(clock.getNow()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function readDate(): void {
      const now = clock.getNow();
      setToday(toIsoDate(now));
      clearTimeout(timer);
      timer = setTimeout(
        readDate,
        MILLISECONDS_PER_MINUTE - (now.getTime() % MILLISECONDS_PER_MINUTE),
      );
    }
    readDate();
    const unsubscribe = appLifecycle.subscribe(readDate);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, "TodayContext");
}
