const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const appConfig = require('../metro.config');

// Expo has no entry-file option, so dev/ is a second project root that imports from its parent.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
