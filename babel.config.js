module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      {allowlist: ['API_URL', 'PRIVACY_POLICY_URL', 'SENTRY_DSN'], quiet: true},
    ],
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
