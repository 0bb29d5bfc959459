const preset = require('@react-native/jest-preset/jest-preset');

// These packages ship JSX, Flow or ES modules only.
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/__tests__/support/setUpEnvironment.js',
  ],
  testMatch: ['<rootDir>/__tests__/*.test.tsx'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
});

module.exports = {
  globalSetup: '<rootDir>/__tests__/support/startServer.js',
  globalTeardown: '<rootDir>/__tests__/support/stopServer.js',
  projects: ['android', 'ios'].map(createProject),
  testTimeout: 180_000,
};
