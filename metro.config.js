const fs = require('node:fs');
const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

const ENV_FILE = path.join(__dirname, '.env');
if (fs.existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

const {API_URL = '', SENTRY_DSN = ''} = process.env;
const defaultConfig = getDefaultConfig(__dirname);

/** Metro calls this for every bundle, including Gradle's and Xcode's. */
function getTransformOptions(entryPoints, options, getDependencies) {
  const isPhoneRelease =
    !options.dev && ['android', 'ios'].includes(options.platform);
  if (
    isPhoneRelease &&
    !(API_URL.startsWith('https://') && URL.canParse(API_URL))
  ) {
    throw new Error(
      `A release build needs an https API_URL, but API_URL is "${API_URL}".`,
    );
  }
  return defaultConfig.transformer.getTransformOptions(
    entryPoints,
    options,
    getDependencies,
  );
}

const config = mergeConfig(defaultConfig, {
  // Babel inlines these settings, so a change must invalidate Metro's cache.
  cacheVersion: `${API_URL} ${SENTRY_DSN}`,
  resolver: {
    // Keeps the Python environment and tool caches out of the file watcher.
    blockList: /[\\/](\.venv|\.mypy_cache|__pycache__|test-results)([\\/]|$)/,
  },
  transformer: {getTransformOptions},
});

module.exports = withSentryConfig(config, {includeWebReplay: false});
