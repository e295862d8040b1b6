const developmentCode = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Release code must not import from dev/ or test/.',
};

const deviceLibraries = {
  group: [
    '**/services/native/**',
    '@invertase/react-native-apple-authentication',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    'react-native-bootsplash',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-notify-kit',
  ],
  message: 'Read device capabilities from `services`.',
};

/** Returns an override that forbids `files` to import the `higherLayers`. */
function restrictLayer(files, higherLayers) {
  const layerOrder = {
    group: higherLayers,
    message:
      'Imports go from screens to components, context, services, domain.',
  };
  const patterns = [developmentCode, deviceLibraries, layerOrder];
  return {
    files,
    excludedFiles: ['src/services/native/**'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const uiLayers = ['**/screens/**', '**/components/**', '**/context/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/server/', 'build/', '/src/types/api.generated.ts'],
  rules: {
    'no-console': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
    {
      // Playwright reads a fixture's dependencies from its destructuring pattern.
      files: ['test/e2e/support/fixtures.ts'],
      rules: {'no-empty-pattern': 'off'},
    },
    {
      files: ['./index.js', 'src/services/native/**'],
      rules: {
        'no-restricted-imports': ['error', {patterns: [developmentCode]}],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [developmentCode, deviceLibraries]},
        ],
      },
    },
    restrictLayer(['src/components/**', 'src/context/**'], ['**/screens/**']),
    restrictLayer(['src/services/**'], uiLayers),
    restrictLayer(
      ['src/domain/**'],
      [...uiLayers, '**/services/**', 'react', 'react-native'],
    ),
  ],
};
