const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {INLINED_VARIABLES} = require('./bundleEnvironment');

/** Matches a project directory, and not its namesakes in node_modules. */
function createDirectoryPattern(relativePath) {
  const directoryPath = path.join(__dirname, relativePath);
  const escapedPath = directoryPath.replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Cached modules contain the inlined values, so those are part of the key.
  cacheVersion: JSON.stringify(
    INLINED_VARIABLES.map(name => process.env[name]),
  ),
  resolver: {
    blockList: ['build', 'dev/preview', 'server', 'test-results'].map(
      createDirectoryPattern,
    ),
  },
});
