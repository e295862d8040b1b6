module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/support/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  fakeTimers: {enableGlobally: true},
  // The first test in a file also pays for transforming React Native.
  testTimeout: 60_000,
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@rneui|@invertase|uuid))',
  ],
};
