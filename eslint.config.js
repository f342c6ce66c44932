const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'src/test-utils/**', 'e2e/**'];
const LUCIDE_INDEX = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>.',
};
const REACT_AND_EXPO = {
  regex: '^(react|expo|@expo|@react|@gorhom|@notifee)',
  message: 'This layer must not import React, React Native or Expo; use a service interface.',
};

/** Forbids imports into `target` from each directory in `sources`. */
function createZone(target, sources) {
  return { target, from: sources.map((source) => `./${source}`) };
}

const UI_LAYERS = ['src/components', 'src/hooks', 'src/core'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'coverage/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [LUCIDE_INDEX] }],
      // tsc resolves the names that TypeScript modules export.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'localStorage', '__DEV__'],
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'Buffer', 'process'],
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            createZone(['./index.ts', './src'], ['dev', 'e2e', 'bench', 'src/test-utils']),
            createZone('./src/domain', [
              ...UI_LAYERS,
              ...['src/stores', 'src/database', 'src/services', 'src/i18n', 'modules'],
            ]),
            createZone('./src/database', [...UI_LAYERS, 'src/stores', 'modules']),
            createZone('./src/services', [...UI_LAYERS, 'src/stores', 'src/database']),
            createZone('./src/stores', [...UI_LAYERS, 'modules']),
            createZone(['./src/components', './src/hooks'], ['src/database', 'modules']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,database,stores}/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [REACT_AND_EXPO] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name=/^set(Timeout|Interval)$/]',
          message: 'JavaScript timers stop on a locked Android phone; use Clock.startTimer.',
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'jest.setup.js'],
    languageOptions: { globals: { jest: 'readonly' } },
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
