const { existsSync } = require("node:fs");
const path = require("node:path");

const { getDatabaseUrl } = require("../../scripts/databaseUrl");

const { env } = process;

// In order of preference: the headless shell loads a page with half the CPU time.
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

const apiPort = Number(env.E2E_API_PORT ?? 8100);
const appPort = Number(env.E2E_APP_PORT ?? 8101);

function findChromium() {
  const directories = env.PATH.split(path.delimiter);
  const executablePath = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(", ")} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** A database of this run's own, on the server that DATABASE_URL names. */
function buildRunDatabaseUrl() {
  const url = getDatabaseUrl();
  url.pathname = `nods_e2e_${apiPort}_${process.pid}`;
  return url.href;
}

module.exports = {
  apiPort,
  apiUrl: `http://localhost:${apiPort}`,
  appPort,
  appUrl: env.E2E_APP_URL ?? `http://localhost:${appPort}`,
  shouldExportApp: !env.E2E_APP_URL,
  chromiumPath: env.CHROMIUM_PATH ?? findChromium(),
  databaseUrl: buildRunDatabaseUrl(),
};
