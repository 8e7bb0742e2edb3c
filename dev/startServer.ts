import { spawn } from "node:child_process";

const server = spawn(
  process.execPath,
  [require.resolve("expo/bin/cli"), "start", __dirname, "--go", ...process.argv.slice(2)],
  {
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // Headless mode skips the download of the debugger, but also hides the QR code and the key menu.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
    },
  },
);

process.on("SIGTERM", () => server.kill());
server.on("exit", (exitCode) => process.exit(exitCode));
