import { defineConfig } from "@playwright/test";

import { launchOptions, PHONE_SCREEN } from "./bench/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  globalSetup: "./test/browser/support/serve.ts",
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Real gestures can be missed on a busy runner. A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  reporter: "list",
  use: {
    viewport: PHONE_SCREEN,
    locale: "en-IN",
    timezoneId: "Asia/Kolkata",
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
    launchOptions: launchOptions(),
  },
});
