import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const MISSING_ON_HERMES = 'Hermes does not implement this.';

export default defineConfig([
  // The server has its own configuration, which `npm run lint` also runs.
  globalIgnores(['services/', '**/dist/', '**/.expo/', '**/*.d.ts', '.dev/', 'test-results/']),
  js.configs.recommended,
  {
    files: ['apps/**/*.{js,jsx}', 'dev/{preview,fake-device}/**/*.{js,jsx}'],
    extends: [expoConfig],
    settings: { 'import/ignore': ['node_modules', '\\.json$'] },
  },
  {
    files: ['**/*.{js,jsx}'],
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.config.js', 'dev/**/*.js', 'e2e/**/*.js', 'apps/mobile/test/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    files: ['apps/mobile/**/*.test.{js,jsx}', 'apps/mobile/test/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['apps/*/src/**/*.{js,jsx}', 'apps/mobile/{App,index}.js'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{js,jsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_ON_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_ON_HERMES },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: MISSING_ON_HERMES,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='date-fns']",
          message: 'Import from date-fns/<function>: Metro bundles every module of the index.',
        },
      ],
    },
  },
]);
