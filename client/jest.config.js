const unusedSentryPackages = require('./tools/unusedSentryPackages');

const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@notifee',
  '@sentry',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'p-limit',
  'yocto-queue',
];

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [`\\.(?!${platform})(android|ios)\\.test\\.`],
    testEnvironment: '<rootDir>/spec/support/environment.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/spec/support/installFakes.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/spec/support/resetBetweenTests.ts'],
    moduleNameMapper: {
      [unusedSentryPackages.source]: '<rootDir>/spec/support/fakes/emptyModule.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [project('android'), project('ios')],
  // Each worker runs a server of its own.
  maxWorkers: 2,
  // Jest keeps each finished file's modules, and a worker would grow to 2 GB.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
};
