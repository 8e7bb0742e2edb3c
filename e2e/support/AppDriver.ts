import { expect, type Page } from "@playwright/test";

import type { Journal } from "@/domain/schemas/journal";
import type { Settings } from "@/domain/schemas/settings";

import type { SampleName } from "../../dev/samples";

export interface LaunchOptions {
  /** Local time. The default is noon on Thursday 14 January 2027. */
  now?: string;
  /** Without `journal` or `sample`, the app starts as a fresh install. */
  journal?: Partial<Journal>;
  sample?: SampleName;
  settings?: Partial<Settings>;
  /** Dev panel options by name. */
  options?: Record<string, string>;
}

type Name = string | RegExp;

/** Operates the app through its accessible names, and the fakes through `window.devController`. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly defaultOptions: Record<string, string> = {},
  ) {}

  async launch({
    now = "2027-01-14T12:00",
    journal,
    sample,
    settings,
    options,
  }: LaunchOptions = {}) {
    await this.page.goto("/");
    await this.page.waitForFunction(() => window.devController !== undefined);
    await this.setNow(now);
    for (const [name, value] of Object.entries({ ...this.defaultOptions, ...options })) {
      await this.setOption(name, value);
    }
    await this.page.evaluate(
      async (seed) => {
        if (seed.sample) await window.devController.loadSample(seed.sample, seed.settings);
        if (seed.journal) await window.devController.loadJournal(seed.journal, seed.settings);
      },
      { journal, sample, settings },
    );
    await this.waitUntilRendered();
  }

  /** Closes and reopens the app. Only stored data survives. */
  async restart() {
    await this.page.reload();
    await this.waitUntilRendered();
  }

  async setNow(now: string) {
    await this.page.evaluate(
      (time) => window.devController.environment.fakes.clock.setNow(new Date(time)),
      now,
    );
  }

  async setOption(name: string, value: string) {
    await this.page.evaluate(
      (option) => window.devController.environment.options.setOption(option.name, option.value),
      { name, value },
    );
  }

  async navigate(name: string, params?: object) {
    await this.page.evaluate(
      (payload) => window.devController.navigationRef.dispatch({ type: "NAVIGATE", payload }),
      { name, params },
    );
  }

  /** Returns the button, radio, checkbox, switch, tab or link with that accessible name. */
  getControl(name: Name) {
    return (["radio", "checkbox", "switch", "tab", "link"] as const).reduce(
      (locator, role) => locator.or(this.page.getByRole(role, { name, exact: true })),
      this.page.getByRole("button", { name, exact: true }),
    );
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getLabeled(label: Name) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async press(...names: Name[]) {
    for (const name of names) await this.getControl(name).click();
  }

  async fillField(label: Name, value: string) {
    await this.getLabeled(label).and(this.page.locator("input, textarea")).fill(value);
  }

  async typeAmount(text: string) {
    await this.press(...[...text].map((key) => (key === "." ? "Decimal point" : key)));
  }

  async expectText(text: Name) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  private async waitUntilRendered() {
    await this.page.getByRole("heading").first().waitFor();
  }
}
