const reactNativeConfig = require("@react-native/eslint-config/flat");
const importPlugin = require("eslint-plugin-import");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

/** A layer imports only from itself and the layers below it. */
const LAYERS = [
  ["app"],
  ["navigation"],
  ["features"],
  ["components", "atoms", "hooks", "theme"],
  ["core"],
  ["models"],
];

/** The features that each feature may import. Each names only earlier ones, which rules out cycles. */
const FEATURE_DEPENDENCIES = {
  player: [],
  import: [],
  auth: [],
  timer: ["player"],
  subscription: ["auth"],
  downloads: ["player"],
  library: ["player", "import", "downloads"],
  discover: ["auth", "player", "downloads", "library"],
  sleep: ["player", "timer"],
  watch: ["player", "timer", "sleep"],
  bedside: ["player", "timer", "sleep"],
  settings: ["auth", "subscription", "player", "timer", "sleep", "watch"],
};

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `src/${name}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((name) => `src/${name}`),
}));

const featureZones = Object.entries(FEATURE_DEPENDENCIES).map(
  ([feature, dependencies]) => ({
    target: `src/features/${feature}`,
    from: "src/features",
    except: [feature, ...dependencies],
  }),
);

module.exports = [
  {
    ignores: [
      "android",
      "ios",
      "server",
      "**/build",
      "**/dist",
      "**/generated",
      "**/.expo",
      "coverage",
      "test-results",
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin, "simple-import-sort": simpleImportSort },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      "import/ignore": ["node_modules"],
    },
    rules: {
      // Both crash under ESLint 9, and the project has no Flow.
      "ft-flow/define-flow-type": "off",
      "ft-flow/use-flow-type": "off",
      curly: "error",
      "no-void": "off",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ["src", "index.js"], from: ["dev", "test", "scripts"] },
          ],
        },
      ],
      "react-native/no-unused-styles": "error",
      "simple-import-sort/exports": "error",
      "simple-import-sort/imports": "error",
    },
  },
  {
    files: ["{src,dev,scripts}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/features/*/services/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...["setTimeout", "setInterval"].map((name) => ({
          name,
          message:
            "Android stops JS timers in the background. Compare a deadline on each Clock tick.",
        })),
      ],
    },
  },
  {
    files: ["test/**/*.test.{ts,tsx}"],
    rules: {
      "jest/consistent-test-it": ["error", { fn: "test" }],
      "jest/expect-expect": [
        "error",
        { assertFunctionNames: ["expect*", "fc.assert"] },
      ],
    },
  },
];
