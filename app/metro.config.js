const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists dependencies to the workspace root, which also holds the contract package.
  watchFolders: [path.resolve(__dirname, '..')],
});
