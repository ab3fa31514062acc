const fakes = require("./testing/fakes/modules.json");

const moduleNameMapper = Object.fromEntries(
  Object.entries(fakes).map(([name, file]) => [`^${name}$`, `<rootDir>/testing/fakes/${file}`]),
);

// Everything above app/utils runs twice: through the iOS code and through the Android code.
const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/app/**/*.test.js?(x)"],
  testPathIgnorePatterns: ["/app/(utils|wording)/"],
  moduleNameMapper,
  setupFilesAfterEnv: ["<rootDir>/testing/setUpPhone.js"],
});

module.exports = {
  testTimeout: 120000,
  projects: [
    { displayName: "pure", testMatch: ["<rootDir>/{app/utils,app/wording,plugins}/**/*.test.js"] },
    phoneProject("ios"),
    phoneProject("android"),
  ],
};
