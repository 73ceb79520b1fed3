import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const PORT = 4173;
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  return process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "dot",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ["--disable-gpu"],
    },
  },
  webServer: {
    command: `sirv dev/dist --etag --quiet --host 127.0.0.1 --port ${PORT}`,
    port: PORT,
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testDir: "e2e", testMatch: "screenshots.ts" },
    { name: "bench", testDir: "bench/ui", testMatch: "run.ts", timeout: 0 },
  ],
});
