const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = "dist";
const MAX_BYTECODE_BYTES = 5_000_000;

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, "utf8"));

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, "metadata.json"));

for (const platform of ["ios", "android"]) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const byteCount = fs.statSync(bundlePath).size;

  assert.ok(
    sources.some((source) => source.startsWith("/Src/")),
    `The ${platform} source map lists no module under /Src/`,
  );
  assert.deepEqual(
    sources.filter((source) => source.startsWith("/dev/")),
    [],
    `The ${platform} bundle contains modules from dev/`,
  );
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode is ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode, no module from dev/`);
}
