const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/support/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  fakeTimers: {enableGlobally: true},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@rneui|@invertase|uuid))',
  ],
};

module.exports = {
  // The first test in a file also pays for transforming React Native.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      testMatch: ['**/*.test.ts?(x)', '!**/test/android/*'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      testMatch: ['**/test/android/*.test.ts?(x)'],
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
    },
  ],
};
