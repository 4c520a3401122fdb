const { availableParallelism } = require("node:os");

const TRANSFORMED_PACKAGE_PREFIXES = [
  "@expo",
  "@mdi",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@shopify",
  "expo",
  "immer",
  "react-native",
  "react-redux",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    modulePathIgnorePatterns: ["<rootDir>/server/.venv", "/dist/_expo/"],
    // A global lookup in the sandbox goes through a slow interceptor; a module argument does not.
    sandboxInjectedGlobals: ["Array", "Error", "Map", "Math", "Object", "Set", "String", "Symbol"],
    testMatch: ["<rootDir>/**/*.test.js"],
    setupFiles: ["<rootDir>/dev/Testing/mockNativeModules.js"],
    setupFilesAfterEnv: ["<rootDir>/dev/Testing/setUpTests.js"],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 60_000,
  workerIdleMemoryLimit: "1500MB",
};
