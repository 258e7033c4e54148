const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Metro resolves only files in these directories and in app/, so an import of
// dev/ or server/ fails the bundle.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['core', 'node_modules'].map(directory =>
    path.resolve(__dirname, '..', directory),
  ),
});
