// Runs each test of this folder under Expo's Android preset and under its iOS one.
module.exports = ["android", "ios"].map((platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ["<rootDir>/test/phone/*.test.{ts,tsx}"],
    // Without it, Reanimated looks for a UI thread.
    resolver: "react-native-worklets/jest/resolver",
    transform: {
      "\\.([jt]sx?|html|script|ttf)$": ["<rootDir>/test/phone/transform.js", { platform }],
      ...preset.transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("|expo|", "|expo|@shopify|reanimated-color-picker|"),
    ),
    setupFiles: [
      ...preset.setupFiles,
      "react-native-gesture-handler/jestSetup",
      "@shopify/react-native-skia/jestSetup.js",
      "<rootDir>/test/phone/hermes.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/phone/doubles/index.ts"],
  };
});
