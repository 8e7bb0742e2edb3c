import { chromium, type BrowserContextOptions, type Page } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns `CHROMIUM_PATH` if it is set, otherwise the first Chromium executable on `PATH`. */
export function getChromiumPath(): string {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!chromiumPath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return chromiumPath;
}

/** Runs `task` on a page of a new Chromium process, and closes that process afterward. */
export async function runWithPage(
  pageOptions: BrowserContextOptions,
  task: (page: Page) => Promise<void>,
): Promise<void> {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  try {
    await task(await browser.newPage(pageOptions));
  } finally {
    await browser.close();
  }
}
