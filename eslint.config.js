const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// Imports run one way: screens → components and hooks → stores → device → utils.
const LAYERS = [["screens"], ["components", "hooks"], ["stores"], ["device"], ["utils"]];

const NATIVE_MODULES = {
  regex: "^(expo$|expo-(?!font|status-bar)|react-native-share|@react-native-async-storage)",
  message: "Only app/device talks to native modules.",
};
const ANY_PLATFORM = {
  regex: "^(react|@react|expo|@expo|zustand|node:)|/theme",
  message: "app/utils is pure.",
};

function layerRules(folders, depth) {
  const above = LAYERS.slice(0, depth).flat().concat("App");
  const patterns = [{ regex: `\\./(${above.join("|")})(/|$)`, message: "Imports run downwards." }];
  if (folders.includes("utils")) patterns.push(ANY_PLATFORM);
  else if (!folders.includes("device")) patterns.push(NATIVE_MODULES);
  return {
    files: folders.map((folder) => `app/${folder}/**`),
    ignores: ["**/*.test.*"],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ["dist/", "android/", "ios/", ".expo/", "test-results/"] },
  expoConfig,
  { rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] } },
  ...LAYERS.map(layerRules),
  {
    files: ["*.js", "{bench,e2e,plugins,scripts,testing}/**", "**/*.test.*"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
