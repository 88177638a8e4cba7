const reactNativePreset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '@dr.pogodin',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify/flash-list',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const baseProject = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/jest.setup.js',
    '<rootDir>/src/testing/setupTests.ts',
  ],
  clearMocks: true,
};

function createPlatformProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    haste: {...reactNativePreset.haste, defaultPlatform: platform},
    testMatch: ['**/*.test.tsx', '**/platform/native/**/*.test.ts'],
  };
}

module.exports = {
  // The first render in a test file transforms React Native's lazy modules.
  testTimeout: 60_000,
  projects: [
    {
      ...baseProject,
      displayName: 'unit',
      testMatch: ['**/*.test.ts', '!**/platform/native/**'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
