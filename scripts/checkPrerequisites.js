const fs = require("node:fs");
const net = require("node:net");

const { getDatabaseUrl } = require("./databaseUrl");

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

if (!fs.existsSync("server/.venv/bin/python")) {
  exitWithError(
    "server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
  );
}

const databaseUrl = getDatabaseUrl();
const host = databaseUrl.hostname;
const port = Number(databaseUrl.port || 5432);

// A URL without a host names a Unix socket; the server reports a failure to connect to it.
if (host) {
  const socket = net.connect({ host, port }, () => socket.end());
  socket.on("error", () =>
    exitWithError(`PostgreSQL is not reachable at ${host}:${port}. Start it, or set DATABASE_URL.`),
  );
}
