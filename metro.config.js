const fs = require('node:fs');
const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

const ENV_FILE = path.join(__dirname, '.env');
if (fs.existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

const {API_URL = '', PRIVACY_POLICY_URL = '', SENTRY_DSN = ''} = process.env;
const defaultConfig = getDefaultConfig(__dirname);

function requireHttpsUrl(name, value) {
  if (!(value.startsWith('https://') && URL.canParse(value))) {
    throw new Error(
      `A release build needs an https ${name}, but ${name} is "${value}".`,
    );
  }
}

/** Metro calls this for every bundle, including Gradle's and Xcode's. */
function getTransformOptions(entryPoints, options, getDependencies) {
  const isPhoneRelease =
    !options.dev && ['android', 'ios'].includes(options.platform);
  if (isPhoneRelease) {
    requireHttpsUrl('API_URL', API_URL);
    requireHttpsUrl('PRIVACY_POLICY_URL', PRIVACY_POLICY_URL);
  }
  return defaultConfig.transformer.getTransformOptions(
    entryPoints,
    options,
    getDependencies,
  );
}

const config = mergeConfig(defaultConfig, {
  // Babel inlines these settings, so a change must invalidate Metro's cache.
  cacheVersion: `${API_URL} ${PRIVACY_POLICY_URL} ${SENTRY_DSN}`,
  // The default on a two-core machine is one worker.
  maxWorkers: Math.max(2, defaultConfig.maxWorkers),
  resolver: {
    // Keeps the Python environment and tool caches out of the file watcher.
    blockList: /[\\/](\.venv|\.mypy_cache|__pycache__|test-results)([\\/]|$)/,
  },
  transformer: {getTransformOptions},
});

module.exports = withSentryConfig(config, {includeWebReplay: false});
