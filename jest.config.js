const { availableParallelism } = require('node:os');

// These packages resolve to ES modules under the "react-native" export condition.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reactvision/react-viro',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['<rootDir>/src/**/__tests__/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [
    createProject('ios'),
    // src/utils cannot import React Native, so one platform covers it.
    { ...createProject('android'), testPathIgnorePatterns: ['<rootDir>/src/utils/'] },
  ],
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
  // A worker's heap grows with each suite, until garbage collection takes most of its time.
  workerIdleMemoryLimit: '1GB',
  // The first render in a file transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
