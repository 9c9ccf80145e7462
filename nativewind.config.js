// The paths are absolute because the dev entry, a project root of its own, shares these options.
module.exports = {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.js'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
}
