// Launch options for the installed Chromium; Playwright's own download is not used.
import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

const EXECUTABLE_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome.exe",
];

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
    )
    .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH to the executable`,
    );
  }
  return executablePath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--no-first-run",
    ],
  };
}
