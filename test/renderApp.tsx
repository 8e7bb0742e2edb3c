import { CommonActions } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { App } from "@/App";
import { toLocalNoon } from "@/domain/dates";
import type { Journal } from "@/domain/schemas/journal";
import type { Settings } from "@/domain/schemas/settings";
import { navigationRef } from "@/navigation/routes";

import { flushUpdates } from "./interactions";
import { MockStorage } from "./MockStorage";
import { createSeededStorage, readStoredJournal } from "./stores";
import { DevOptions } from "../dev/DevOptions";
import { createFakeServices, type FakeServices } from "../dev/fakes";

export interface RenderOptions {
  /** Without `journal` or `storage`, the app starts as a fresh install. */
  journal?: Partial<Journal>;
  settings?: Partial<Settings>;
  storage?: MockStorage;
  today?: string;
  /** Dev panel options by name. */
  options?: Record<string, string>;
  /** A screen name and its params, opened above Home. */
  route?: [string, object?];
  /** Runs before the app starts. */
  prepareServices?: (services: FakeServices) => unknown;
}

/** Renders the whole app with fake services. The default date is Thursday 14 January 2027. */
export async function renderApp({
  journal,
  settings,
  storage: initialStorage,
  today = "2027-01-14",
  options: optionValues = {},
  route,
  prepareServices,
}: RenderOptions = {}) {
  const storage = journal
    ? await createSeededStorage(journal, { settings: { onboardingCompleted: true, ...settings } })
    : (initialStorage ?? new MockStorage());
  const options = new DevOptions();
  const services = createFakeServices(options, { storage, generateId: randomUUID });
  Object.entries(optionValues).forEach(([name, value]) => options.setOption(name, value));
  services.clock.setNow(toLocalNoon(today));
  await prepareServices?.(services);

  async function runUpdate(update: () => void) {
    act(update);
    await flushUpdates();
  }

  async function mountApp() {
    // A new storage object gets a new store, as a new process would.
    services.storage = { ...services.storage };
    render(<App services={services} />);
    await flushUpdates();
  }

  const app = {
    services,
    storage,
    navigate: (name: string, params?: object) =>
      runUpdate(() => navigationRef.dispatch(CommonActions.navigate(name, params))),
    setOption: (name: string, value: string) => runUpdate(() => options.setOption(name, value)),
    setToday: (date: string) => runUpdate(() => services.clock.setNow(toLocalNoon(date))),
    setLifecycleState: (state: "active" | "inactive" | "background") =>
      runUpdate(() => services.appLifecycle.setState(state)),
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
    readJournal: () => readStoredJournal(storage),
    async restart() {
      screen.unmount();
      await mountApp();
    },
  };

  await mountApp();
  if (route) await app.navigate(...route);
  return app;
}
