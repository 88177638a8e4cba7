const reactNativePreset = require('@react-native/jest-preset');

// Far from UTC, so that a calendar date that passes through UTC fails a test.
process.env.TZ = 'Pacific/Honolulu';

const UNTRANSPILED_PACKAGES = [
  '@dr.pogodin',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify/flash-list',
  'd3-',
  'immer',
  'internmap',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const baseProject = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  // The preset transforms no .mjs file, which is the format of d3's packages.
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/node_modules/@react-native-documents/picker/jest/build/jest/setup.js',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/jest.setup.js',
    '<rootDir>/src/testing/setupTests.ts',
  ],
  clearMocks: true,
};

/** Every screen test runs as iOS. These also run as Android, whose code differs there. */
const ANDROID_SCREEN_TESTS = [
  '**/App.test.tsx',
  '**/components/**/*.test.tsx',
  '**/screens/buyLists/export.test.tsx',
  '**/screens/productDetail/addItemForm.test.tsx',
  '**/screens/scan/lookup.test.tsx',
];

function createPlatformProject(platform, screenTests) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    ...baseProject,
    displayName: platform,
    haste: {...reactNativePreset.haste, defaultPlatform: platform},
    testMatch: [
      ...screenTests,
      '**/platform/native/**/*.test.{ts,tsx}',
      `!**/*.${otherPlatform}.test.*`,
    ],
  };
}

module.exports = {
  // The first render in a test file transforms React Native's lazy modules.
  testTimeout: 60_000,
  // A worker's heap grows with each screen test file, so it is restarted.
  workerIdleMemoryLimit: '1GB',
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      ...baseProject,
      displayName: 'unit',
      testMatch: ['**/*.test.ts', '!**/platform/native/**'],
    },
    createPlatformProject('ios', ['**/*.test.tsx']),
    createPlatformProject('android', ANDROID_SCREEN_TESTS),
  ],
};
