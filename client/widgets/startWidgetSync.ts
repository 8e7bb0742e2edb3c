import { shallowEqual } from "react-redux";

import { showToast } from "@/components/Toast";
import type { IsoDate } from "@/domain/dates";
import type { Locale } from "@/domain/locale";
import type { Services } from "@/services";
import type { JournalStore } from "@/store/journalStore";
import type { RootState } from "@/store/rootReducer";

import { buildWidgetSnapshot } from "./buildSnapshot";

/** Outlasts an editor's closing animation, and merges commits that follow each other closely. */
const PUBLISH_DELAY_MS = 600;

function getSnapshotInputs({ lists, entries, settings }: RootState): unknown[] {
  const { theme, followsSystemTheme, lockEnabled, pinnedListId } = settings;
  return [lists, lockEnabled ? null : entries, theme, followsSystemTheme, pinnedListId];
}

/** Publishes the committed state, and again when it changes. Returns the function that stops it. */
export function startWidgetSync(
  store: JournalStore,
  { appLifecycle, widgetPublisher }: Pick<Services, "appLifecycle" | "widgetPublisher">,
  today: IsoDate,
  locale: Locale,
): () => void {
  let publishedInputs: unknown[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishChanges(): void {
    const state = store.getCommittedState();
    const inputs = getSnapshotInputs(state);
    if (shallowEqual(inputs, publishedInputs)) return;

    publishedInputs = inputs;
    widgetPublisher.publishSnapshot(buildWidgetSnapshot(state, today, locale)).catch(() => {
      // The next commit or lifecycle event retries.
      publishedInputs = [];
      if (state.settings.lockEnabled)
        showToast({
          tone: "error",
          message: "Your widgets didn’t update, so they may still show amounts.",
        });
    });
  }

  function schedulePublish(): void {
    clearTimeout(timer);
    // Timers do not run in the background, and the lock must remove the figures at once.
    const isUrgent =
      appLifecycle.getState() !== "active" || store.getCommittedState().settings.lockEnabled;
    if (isUrgent) publishChanges();
    else timer = setTimeout(publishChanges, PUBLISH_DELAY_MS);
  }

  const unsubscribeFromCommits = store.subscribeToCommits(schedulePublish);
  const unsubscribeFromLifecycle = appLifecycle.subscribe(schedulePublish);
  schedulePublish();

  return () => {
    clearTimeout(timer);
    unsubscribeFromCommits();
    unsubscribeFromLifecycle();
  };
}
