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

// Large CommonJS builds inside those packages, which Babel would only reprint.
const PRECOMPILED_PATHS = ["/Renderer/implementations/", "/expo/virtual/streams"];

// A global lookup in the sandbox goes through a slow interceptor; a module argument does not.
const INJECTED_GLOBALS = [
  "Array",
  "Boolean",
  "Error",
  "JSON",
  "Map",
  "Math",
  "Number",
  "Object",
  "Promise",
  "Reflect",
  "Set",
  "String",
  "WeakMap",
];

// Android runs the files that cover a platform branch or the Back button, and opens every screen.
const TEST_PATTERNS_BY_PLATFORM = {
  ios: ["**/*.test.js"],
  android: [
    "Src/{Adapters,Components,Navigation}/**/*.test.js",
    "Src/Screens/Auth/signIn.test.js",
    "Src/Screens/Overlays/{AppLock,SessionOverlays}/*.test.js",
  ],
};

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    modulePathIgnorePatterns: ["<rootDir>/server/.venv", "/dist/_expo/"],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    testMatch: TEST_PATTERNS_BY_PLATFORM[platform].map((pattern) => `<rootDir>/${pattern}`),
    setupFiles: ["<rootDir>/dev/Testing/mockNativeModules.js"],
    setupFilesAfterEnv: ["<rootDir>/dev/Testing/setUpTests.js"],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`,
      ...PRECOMPILED_PATHS,
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 60_000,
};
