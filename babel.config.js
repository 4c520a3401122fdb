// Jest names no engine, so it would get legacy transforms that the phones do not run. It mocks
// Reanimated, so it needs no worklets.
const JEST_OPTIONS = { unstable_transformProfile: "hermes-stable", reanimated: false };

const JEST_CONFIG = {
  presets: [["babel-preset-expo", JEST_OPTIONS]],
  overrides: [
    {
      // Each test file loads only the parts of a package that it uses.
      test: /node_modules/,
      presets: [["babel-preset-expo", { ...JEST_OPTIONS, lazyImports: () => true }]],
    },
  ],
};

module.exports = (api) => (api.env("test") ? JEST_CONFIG : { presets: ["babel-preset-expo"] });
