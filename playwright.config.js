const { defineConfig } = require("@playwright/test");

const settings = require("./e2e/support/settings");

const apiServer = {
  command: `.venv/bin/python -m dev --port ${settings.apiPort} --no-seed --drop-database-on-exit`,
  cwd: "server",
  env: { DATABASE_URL: settings.databaseUrl },
  url: `${settings.apiUrl}/dev/accounts`,
  timeout: 120_000,
  gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
};

const appServer = {
  command:
    "npx expo export --platform web --no-minify --max-workers 2 && node ../e2e/support/serveExport.js",
  cwd: "dev",
  // Headless mode turns on EXPO_NO_WEB_SETUP, which skips a dependency check with a warning.
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_WEB_SETUP: "0" },
  url: settings.appUrl,
  timeout: 600_000,
};

function createLaunchOptions(v8Flags) {
  return {
    executablePath: settings.chromiumPath,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--no-pings",
      // The pages of a context share one renderer process; see contextPool.js.
      "--process-per-site",
      // Streaming would compile the bundle again for each page, although the process has it.
      `--js-flags=${["--no-script-streaming", ...v8Flags].join(" ")}`,
    ],
  };
}

module.exports = defineConfig({
  projects: [
    { name: "flows", testDir: "e2e", testIgnore: "**/screenshots/**" },
    ...["accessibility", "screenshots"].map((name) => ({
      name,
      testDir: "e2e/screenshots",
      use: { contextOptions: { reducedMotion: "reduce" } },
    })),
    {
      name: "benchmark",
      testDir: "e2e/benchmark",
      testMatch: "*.benchmark.js",
      timeout: 600_000,
      use: { launchOptions: createLaunchOptions([]) },
    },
  ],
  testMatch: "*.spec.js",
  outputDir: `test-results/${settings.apiPort}`,
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: settings.appUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    // For short-lived pages, the optimizing compilers use more CPU time than they save.
    launchOptions: createLaunchOptions(["--no-turbofan", "--no-maglev"]),
  },
  webServer: settings.shouldExportApp ? [apiServer, appServer] : [apiServer],
});
