import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "../mobile/art/tools/chromium";
import { BROWSER } from "./phone";

/** With ELSEWAY_APP_URL set, the tests use that running app and build none. */
export default defineConfig({
  testDir: ".",
  outputDir: "../test-results",
  tsconfig: "../dev/tsconfig.json",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    ...BROWSER,
    launchOptions: chromiumOptions(),
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
  },
  webServer: process.env.ELSEWAY_APP_URL
    ? undefined
    : {
        command: "node --import tsx e2e/serve.ts",
        cwd: "..",
        wait: { stdout: /The app is at (?<elseway_app_url>\S+)/ },
        timeout: 600_000,
        gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
      },
});
