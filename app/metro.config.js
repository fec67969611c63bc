const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../node_modules', '../common'].map((folder) => path.resolve(__dirname, folder)),
  // The address is compiled in, so a cached file from another address must not be reused.
  cacheVersion: process.env.SERVER_URL ?? '',
});
