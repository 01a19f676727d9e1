const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

/** A directory of src/ may import from its own layer and from later ones. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'context', 'navigation', 'services', 'i18n'],
  ['audio', 'pack', 'storage', 'billing', 'state'],
  ['catalog', 'quiz', 'practice'],
].map((layer) => layer.map((directory) => `./src/${directory}`));

const importZones = [
  { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test', './scripts', './e2e'] },
  { target: ['./src', './App.tsx'], from: './generated' },
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
];

const MISSING_INTL_APIS = [
  'PluralRules',
  'ListFormat',
  'RelativeTimeFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
];

module.exports = defineConfig([
  globalIgnores(['generated', '**/dist', '.cache', '**/.expo', 'test-results']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      ...Object.assign({}, ...typescriptConfigs.recommendedTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Adapters and fakes implement asynchronous interfaces with synchronous calls.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },

  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_APIS.map((property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' })),
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
    },
  },
  // The navigator is the one module that imports screens.
  {
    files: ['src/navigation/AppNavigator.tsx'],
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones.slice(0, 2) }] },
  },
  {
    files: ['src/{catalog,quiz,practice}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*'] },
      ],
    },
  },
]);
