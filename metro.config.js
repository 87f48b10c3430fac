const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs at its first use, so that launch does not pay for screens that are not open.
// Babel's module transform gives about 0.25 MB less bytecode than Metro's experimental one.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
