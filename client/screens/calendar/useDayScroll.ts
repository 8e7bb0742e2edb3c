import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useRef, type RefObject } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Entry } from "@/domain/schemas/entry";

interface DayScroll {
  listRef: RefObject<FlashListRef<Entry> | null>;
  measureDayHeader: (event: LayoutChangeEvent) => void;
  /** Scrolls down just enough to show the selected day's name and its first entry. */
  scrollToDay: () => void;
}

/** The height of the day's header and one entry. */
const MIN_VISIBLE_HEIGHT = 140;

export function useDayScroll(): DayScroll {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Entry>>(null);
  const dayHeaderOffsetRef = useRef(0);

  function measureDayHeader({ nativeEvent }: LayoutChangeEvent): void {
    dayHeaderOffsetRef.current = nativeEvent.layout.y;
  }

  const scrollToDay = useCallback(() => {
    const list = listRef.current;
    if (!list) return;
    const offset = dayHeaderOffsetRef.current + MIN_VISIBLE_HEIGHT - list.getWindowSize().height;
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({ offset, animated: !isMotionReduced });
    }
  }, [isMotionReduced]);

  return { listRef, measureDayHeader, scrollToDay };
}
