import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/browser.js";

const PORT = 8317;

export default defineConfig({
  testDir: "e2e",
  timeout: 180000,
  expect: { timeout: 15000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: { baseURL: `http://127.0.0.1:${PORT}`, viewport: PHONE, launchOptions },
  webServer: { command: `node scripts/serve.mjs ${PORT}`, port: PORT },
});
