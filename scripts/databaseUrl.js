const DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/nods_dev";

/** Returns the URL that server/dev/databases.py resolves, parsed. */
function getDatabaseUrl() {
  return new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
}

module.exports = { getDatabaseUrl };
