module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // music-metadata loads its parsers with import(), which Jest's CommonJS runtime lacks.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
