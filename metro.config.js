const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Keeps the Python environment and tool caches out of the file watcher.
    blockList: /[\\/](\.venv|\.mypy_cache|__pycache__|test-results)([\\/]|$)/,
  },
});
