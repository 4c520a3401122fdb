const { execSync } = require("node:child_process");
const fs = require("node:fs");

const GENERATED_PATHS = ["server/openapi.json", "Src/Services/apiTypes.d.ts"];

const readFile = (path) => fs.readFileSync(path, "utf8");

const previousContents = GENERATED_PATHS.map(readFile);
execSync("npm run --silent generate:api", { stdio: "inherit" });
const outdatedPaths = GENERATED_PATHS.filter(
  (path, index) => readFile(path) !== previousContents[index],
);

if (outdatedPaths.length > 0) {
  console.error(`Outdated and now regenerated: ${outdatedPaths.join(", ")}. Commit the result.`);
  process.exit(1);
}
