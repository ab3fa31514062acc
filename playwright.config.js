import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/browser.js";

export default defineConfig({
  testDir: "e2e",
  timeout: 180000,
  expect: { timeout: 15000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: { viewport: PHONE, launchOptions },
});
