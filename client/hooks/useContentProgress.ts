import { useMemo } from "react";

import type { ContentProgress } from "@/domain/schemas/progress";

import { useAppSelector } from "./useAppStore";

/** Returns the saved progress of guides and lessons, by content id. */
export function useContentProgress(): ReadonlyMap<string, ContentProgress> {
  const records = useAppSelector((state) => state.progress);
  return useMemo(() => new Map(records.map((record) => [record.contentId, record])), [records]);
}
