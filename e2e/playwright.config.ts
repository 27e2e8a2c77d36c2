import { availableParallelism } from "node:os"
import { defineConfig } from "@playwright/test"
import { launchOptions } from "./support/browser"

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "test-results",
  globalSetup: "../backend/api/src/testing/global-setup.ts",
  workers: Math.min(2, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    locale: "en-US",
    timezoneId: "Asia/Tokyo",
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
})
