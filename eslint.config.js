// Expo's rules, and the layers of docs/architecture.md: imports point down the list only.
const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const LAYERS = [
  ["app"],
  ["features"],
  ["components", "hooks"],
  ["services"],
  ["engine"],
  ["core"],
  ["types", "constants", "locales"],
];

const TOOLING = ["dev", "test", "bench", "scripts"];

const folders = (names, message) => ({ regex: `^@/(${names.join("|")})(/|$)`, message });

const NO_TOOLING = folders(TOOLING, "The app ships without its tooling.");
const NO_WORKER = folders(["engine/worker"], "Reach the worker through the engine's client.");
const NO_PLATFORM = {
  regex: "^(react|expo|@expo|@react-|node:|zustand$)",
  message: "This layer knows no React and no platform. Take what you need from the device.",
};
const NO_SIBLING = folders(["features"], "Features meet only by route and id.");
const NO_INSIDES = { regex: "^@/features/[^/]+/", message: "Use the feature's index." };

const EXTRA = {
  app: [NO_INSIDES],
  features: [NO_SIBLING],
  services: [NO_PLATFORM],
  engine: [NO_PLATFORM],
  core: [NO_PLATFORM],
};

const restrict = (files, patterns) => ({
  files,
  rules: { "no-console": "error", "no-restricted-imports": ["error", { patterns }] },
});

const layerRules = LAYERS.flatMap((layer, depth) => {
  const above = folders(["native", ...LAYERS.slice(0, depth).flat()], "Imports point down only.");
  return layer.map((name) =>
    restrict([`${name}/**`], [above, NO_TOOLING, NO_WORKER, ...(EXTRA[name] ?? [])]),
  );
});

module.exports = defineConfig([
  globalIgnores(["android", "ios", "dist", "dev/public", "test-results", "**/.expo", ".cache"]),
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    // tsc checks these, without parsing every package again.
    rules: Object.fromEntries(
      ["namespace", "default", "named", "no-named-as-default", "no-named-as-default-member"].map(
        (rule) => [`import/${rule}`, "off"],
      ),
    ),
  },
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  layerRules,
  restrict(["index.ts", "native/**"], [NO_TOOLING, NO_WORKER]),
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly", jest: "readonly" } },
  },
  { files: ["test/**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-require-imports": "off" } },
]);
