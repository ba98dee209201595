const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// These directories hold no app code, and the server's virtual environment slows the file watcher.
const blockList = ['backend', 'build', 'screenshots', 'test-results'].map(directory => {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\].*)?$`);
});

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { blockList } });
