import { defineConfig } from "@playwright/test";
import { chromiumPath } from "./scripts/chromium.js";
import { APP_URL, PREVIEW_ENV } from "./test/browser/support/addresses.js";

export default defineConfig({
  testDir: "test/browser",
  globalSetup: "./test/browser/support/globalSetup.js",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 420_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: "npm run preview",
    url: APP_URL,
    timeout: 600_000,
    env: PREVIEW_ENV,
  },
});
