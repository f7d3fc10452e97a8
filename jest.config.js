// "unit" runs the services and the pure logic in plain Node; "phone" runs under Expo's presets.
const phone = require("./test/phone/projects");

const unit = {
  displayName: "unit",
  testMatch: ["<rootDir>/test/unit/**/*.test.ts"],
  transform: { "\\.tsx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  setupFiles: ["<rootDir>/test/support/skia.ts"],
};

module.exports = {
  testTimeout: 180_000,
  // Jest would leave one of two cores idle.
  maxWorkers: 2,
  projects: [unit, ...phone].map((project) => ({
    ...project,
    roots: ["<rootDir>/test"],
    moduleNameMapper: { ...project.moduleNameMapper, "^@/(.*)$": "<rootDir>/$1" },
  })),
};
