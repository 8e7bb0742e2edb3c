import { addDays } from "date-fns/addDays";

import { toIsoDate } from "@/domain/dates";
import type { Journal } from "@/domain/schemas/journal";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/schemas/settings";
import { navigationRef } from "@/navigation/routes";
import type { Services } from "@/services";
import { journalReplaced } from "@/store/actions";
import { commitActions } from "@/store/journalStore";
import { settingsChanged } from "@/store/slices/settings";
import { getJournalStore } from "@/store/storeRegistry";
import { writeBinding } from "@/widgets/android/widgetStorage";

import type { DevOptions } from "./DevOptions";
import type { FakeServices } from "./fakes";
import { SAMPLES, type SampleName } from "./samples";
import { buildJournal } from "./samples/builders";

export interface DevEnvironment {
  options: DevOptions;
  fakes: FakeServices;
  /** What the app receives: `fakes`, with real implementations where the platform has them. */
  services: Services;
}

/** What `DevApp` does for the controller. */
interface DevHost {
  remountApp(): Promise<void>;
  /** The launcher covers the app unless `presence` is "foreground". */
  setAppPresence(presence: AppPresence): void;
}

export type AppPresence = "foreground" | "background" | "terminated";

const BACKGROUND_DURATION_MS = 500;

/** The operations of the dev panel. In a browser, end-to-end tests reach them as `window.devController`. */
export class DevController {
  readonly navigationRef = navigationRef;

  constructor(
    readonly environment: DevEnvironment,
    private readonly host: DevHost,
  ) {}

  async loadJournal(journal: Partial<Journal>, settings: Partial<Settings> = {}): Promise<void> {
    const store = await getJournalStore(this.environment.services.storage);
    const actions = [
      journalReplaced(buildJournal(journal)),
      settingsChanged({ onboardingCompleted: true, ...settings }),
    ];
    await store.dispatch(commitActions(actions, { overwriteUnreadable: true }));
    await this.host.remountApp();
  }

  loadSample(name: SampleName, settings?: Partial<Settings>): Promise<void> {
    return this.loadJournal(SAMPLES[name](this.getToday()), settings);
  }

  eraseJournal(): Promise<void> {
    return this.loadJournal({}, DEFAULT_SETTINGS);
  }

  getToday(): string {
    return toIsoDate(this.environment.fakes.clock.getNow());
  }

  moveClock(dayCount: number): void {
    const { clock } = this.environment.fakes;
    clock.setNow(addDays(clock.getNow(), dayCount));
  }

  simulateLeaveAndReturn(): void {
    this.environment.fakes.appLifecycle.setState("background");
    setTimeout(
      () => this.environment.fakes.appLifecycle.setState("active"),
      BACKGROUND_DURATION_MS,
    );
  }

  showLauncher(): void {
    this.environment.fakes.appLifecycle.setState("background");
    this.host.setAppPresence("background");
  }

  quitApp(): void {
    this.host.setAppPresence("terminated");
  }

  /** Starts the app or brings it to the foreground with `url`, as a tap on a widget does. */
  openUrl(url: string): void {
    this.environment.fakes.incomingLinks.openUrl(url);
    this.showApp();
  }

  tapReminder(): void {
    this.environment.fakes.reminderScheduler.simulateTap();
    this.showApp();
  }

  private showApp(): void {
    this.environment.fakes.appLifecycle.setState("active");
    this.host.setAppPresence("foreground");
  }

  /** Configures a widget of the launcher without its configuration screen. */
  bindWidget(widgetId: number, listId: string): Promise<void> {
    return writeBinding(this.environment.fakes.widgetPublisher.storage, widgetId, listId);
  }
}
