const ES_MODULE_PACKAGES = [
  "@?react-native",
  "@react-navigation",
  "@?expo",
  "@dr.pogodin",
  "@notifee",
  "@borewit",
  "@tokenizer",
  "content-type",
  "file-type",
  "media-typer",
  "music-metadata",
  "plist",
  "standard-navigation",
  "strtok3",
  "token-types",
  "uint8array-extras",
  "uuid",
  "win-guid",
];

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-worklets/jest/resolver",
  roots: ["src", "dev", "scripts", "test"],
  testMatch: ["<rootDir>/test/**/*.test.ts?(x)"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setupJest.ts"],
  moduleNameMapper: {
    // Metro bundles this component's source. Its CommonJS build hides the gesture callbacks from the worklets plugin.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transform: {
    "\\.(ttf|m4a|m4b|mp3|ogg|opus)$":
      "@react-native/jest-preset/jest/assetFileTransformer.js",
  },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
  // The first test of a run also waits for React Native's modules to be transformed.
  testTimeout: 120_000,
};
