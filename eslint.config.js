const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_SOURCE = ['index.ts', 'app/**', 'src/**'];

/** Highest first. A layer may import only the layers after it. */
const LAYERS = [
  ['./app'],
  ['./src/hooks'],
  ['./src/context', './src/store'],
  ['./src/services'],
  ['./src/storage'],
  ['./src/components'],
  ['./src/theme.ts'],
  ['./src/lib'],
  ['./src/utils', './src/config.ts'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way. See docs/architecture.md.',
}));

const isolationZones = [
  {
    target: ['./src/store', './src/services', './src/storage'],
    from: ['./src/components', './src/theme.ts'],
    message: 'Stores, services and storage contain no UI.',
  },
  {
    target: ['./index.ts', './app', './src'],
    from: ['./dev', './test', './bench'],
    message: 'The release must build without development tooling.',
  },
  {
    target: ['./app/**', './src/{hooks,context,store}/**', './src/services/*.ts'],
    from: ['./src/storage/sqlite', './src/services/device'],
    message: 'Only an entry point imports a concrete storage or device service.',
  },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'sendBeacon',
  'openURL',
  'downloadFileAsync',
  'createDownloadTask',
  'upload',
  'createUploadTask',
];
const NETWORK_MESSAGE = 'Hourmend makes no network calls.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', 'coverage/'] },
  expoConfig,
  {
    files: ['**/*.js', 'bench/**', 'plugins/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: APP_SOURCE,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...isolationZones] }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: 'parseFloat', message: 'Use parseNumberInput and Decimal.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: NETWORK_MESSAGE },
        { name: 'expo-file-system/legacy', message: NETWORK_MESSAGE },
        { name: 'react-native', importNames: ['Alert'], message: 'Use Dialog.' },
      ],
    },
  },
  {
    files: ['src/lib/**', 'src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo)', message: 'The core imports neither React nor Expo.' },
          ],
        },
      ],
    },
  },
]);
