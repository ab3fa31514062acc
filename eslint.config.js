const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// Imports run one way, from the first of these folders towards the last.
const LAYERS = [["screens"], ["components", "hooks"], ["stores"], ["device"], ["wording"]];
const UTILS = ["presets", "conversion", "source", "jpeg", "metadata", "pixels", "color"];

const NATIVE_MODULES = {
  regex: "^(expo$|expo-(?!font|status-bar|image$)|react-native-share|@react-native-async-storage)",
  message: "Only app/device talks to native modules.",
};
const ANY_PLATFORM = {
  regex: "^(react|@react|expo|@expo|zustand|node:)|/theme",
  message: "app/utils is pure.",
};

const restricted = (files, above, ...patterns) => ({
  files,
  ignores: ["**/*.test.*"],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          { regex: `\\./(${above.join("|")})(/|$)`, message: "Imports run downwards." },
          ...patterns,
        ],
      },
    ],
  },
});

const layerRules = (folders, depth) =>
  restricted(
    folders.map((folder) => `app/${folder}/**`),
    ["App", ...LAYERS.slice(0, depth).flat()],
    ...(folders.includes("device") ? [] : [NATIVE_MODULES]),
  );

const utilsRules = (files, depth) =>
  restricted(
    [`app/utils/${files}`],
    ["App", ...LAYERS.flat(), ...UTILS.slice(0, depth)],
    ANY_PLATFORM,
  );

module.exports = defineConfig([
  { ignores: ["dist/", "android/", "ios/", ".expo/", "test-results/"] },
  expoConfig,
  { rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] } },
  ...LAYERS.map(layerRules),
  ...[...UTILS.map((folder) => `${folder}/**`), "*.js"].map(utilsRules),
  {
    files: ["*.js", "{bench,e2e,plugins,scripts,testing}/**", "**/*.test.*"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
