// Jest runs the screen tests, since only its Expo preset can load React Native. Vitest runs the rest.

// Expo's own fetch needs a phone, and Firebase Auth needs a working one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const PACKAGES_TO_COMPILE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase/(?!firestore)',
  'uuid',
  'immer',
  '@reduxjs',
  'react-redux',
  'redux-remember',
  'preact',
];

module.exports = {
  preset: 'jest-expo/ios',
  testMatch: ['<rootDir>/tests/app/**/*.test.{ts,tsx}'],
  testTimeout: 90_000,
  maxWorkers: 2,
  // Firebase leaves retry timers running after its app is deleted.
  forceExit: true,
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${PACKAGES_TO_COMPILE.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The React Native build talks through XMLHttpRequest, which Node lacks.
    '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.node.cjs.js',
  },
};
