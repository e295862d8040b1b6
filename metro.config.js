const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {INLINED_VARIABLES} = require('./bundleEnvironment');

/** Matches a top-level directory, and not its namesakes in node_modules. */
function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName);
  const escapedPath = directoryPath.replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Cached modules contain the inlined values, so those are part of the key.
  cacheVersion: JSON.stringify(
    INLINED_VARIABLES.map(name => process.env[name]),
  ),
  resolver: {
    blockList: ['build', 'server', 'test-results'].map(createDirectoryPattern),
  },
});
