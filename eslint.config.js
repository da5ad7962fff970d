const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);
const forbidImports = (targets, sources) => ({
  target: toSourcePaths(targets),
  from: toSourcePaths(sources),
});

// screens → components and hooks → store and services → utils; theme and i18n are leaves.
const LAYER_ZONES = [
  { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './e2e', './src/testing'] },
  forbidImports(['components', 'hooks'], ['screens']),
  { ...forbidImports(['screens', 'components', 'hooks'], ['navigation']), except: ['./types.ts'] },
  forbidImports(['store', 'services'], ['screens', 'components', 'hooks', 'navigation']),
  forbidImports(
    ['utils', 'theme', 'i18n', 'navigation/types.ts'],
    ['screens', 'components', 'hooks', 'store'],
  ),
  { ...forbidImports(['utils'], ['services']), except: ['./api/generatedApi.ts'] },
  forbidImports(['utils'], ['navigation', 'theme']),
  forbidImports(['theme', 'i18n'], ['services', 'utils', 'navigation']),
  forbidImports(['screens', 'components', 'hooks', 'store', 'navigation'], ['services/device']),
];

const RESTRICTED_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The barrel adds 1 MB to the bundle. Import lucide-react-native/icons/<name>.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmDialog.' },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'playwright-report',
    'server/.venv',
    'server/var',
    'src/services/api/generatedApi.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: ['**/__tests__/**', 'src/testing/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }] },
  },
  {
    files: ['src/utils/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  {
    // A Playwright fixture receives a callback named `use`, which is not a React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
