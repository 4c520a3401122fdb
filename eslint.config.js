const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** For each directory of Src/, the directories that it must not import from. */
const FORBIDDEN_LAYERS = {
  Navigation: ["Adapters", "Services"],
  Screens: ["Adapters", "Navigation", "Services", "Store"],
  Hooks: ["Adapters", "Navigation", "Screens"],
  Services: ["Adapters", "Components", "Hooks", "Navigation", "Screens"],
  Store: ["Adapters", "Components", "Hooks", "Navigation", "Screens"],
  Components: ["Adapters", "Hooks", "Navigation", "Screens", "Services", "Store"],
  Adapters: ["Components", "Hooks", "Navigation", "Screens", "Services", "Store"],
  Theme: ["Adapters", "Components", "Hooks", "Navigation", "Screens", "Services", "Store"],
  Utils: ["Adapters", "Components", "Hooks", "Navigation", "Screens", "Services", "Store"],
};

const DEVICE_MODULES = [
  "@react-native-async-storage/async-storage",
  "@react-native-community/netinfo",
  "expo-camera",
  "expo-clipboard",
  "expo-constants",
  "expo-crypto",
  "expo-file-system",
  "expo-haptics",
  "expo-image-picker",
  "expo-linking",
  "expo-local-authentication",
  "expo-localization",
  "expo-notifications",
  "expo-screen-capture",
  "expo-secure-store",
  "expo-sharing",
  "expo-splash-screen",
];

const TEST_FILES = ["**/*.test.js"];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "server/", "test-results/", "**/*.d.ts"]),
  expoConfig,
  {
    rules: {
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
      // These three parse every imported package, which takes most of a lint run.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["App.js", "index.js", "Src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["App.js", "index.js", "Src"], from: ["dev", "e2e"] },
            ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
              target: `Src/${layer}`,
              from: forbiddenLayers.map((forbiddenLayer) => `Src/${forbiddenLayer}`),
            })),
          ],
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message:
            "Production code must not branch on the web platform; adapt the preview in dev/.",
        },
      ],
    },
  },
  {
    files: ["App.js", "Src/**"],
    ignores: ["Src/Adapters/**", ...TEST_FILES],
    rules: {
      "no-restricted-imports": [
        "error",
        ...DEVICE_MODULES.map((name) => ({ name, message: "Use an adapter from useAdapters()." })),
        {
          name: "react-native",
          importNames: ["Alert", "AppState", "Linking", "Modal", "Share"],
          message: "Use an adapter, or Dialog or Sheet: native windows appear above the app lock.",
        },
      ],
    },
  },
  {
    files: ["*.config.js", "dev/**", "e2e/**", "scripts/**", ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["dev/Testing/**", ...TEST_FILES],
    languageOptions: { globals: globals.jest },
  },
  {
    // Playwright's fixtures receive a callback named `use`, which is not React's.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
