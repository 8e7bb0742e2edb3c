import { execFileSync } from "node:child_process";
import path from "node:path";

export const PROJECT_ROOT = path.join(__dirname, "..");

/** Runs an executable of the `expo` package offline, and returns its standard output. */
export function runExpoTool(
  executableName: "expo" | "expo-modules-autolinking",
  args: string[],
  workingDirectory = PROJECT_ROOT,
): string {
  return execFileSync(path.join(PROJECT_ROOT, "node_modules/.bin", executableName), args, {
    cwd: workingDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  });
}
