import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { HERMES_RESTRICTIONS } from './dev/hermesRestrictions.js';

const DOMAINS = ['accounts', 'catalog', 'loyalty', 'learning', 'after-sales', 'program'];
// The hooks that know no domain, and that `components/ui` may therefore import.
const UI_HOOKS = [
  'useErrorMessage.js',
  'useFileUri.js',
  'useFormatters.js',
  'useIsOnline.js',
  'useQueryRefresh.jsx',
  'useSearchInput.js',
];

/** Lets each subdirectory of `directory` import only those before it in `names`. */
function createOrderZones(directory, names) {
  return names.slice(0, -1).map((name, index) => ({
    target: `${directory}/${name}`,
    from: names.slice(index + 1).map((laterName) => `${directory}/${laterName}`),
    message: `The order of imports is ${names.join(', ')}.`,
  }));
}

const IMPORT_ZONES = [
  ...createOrderZones('apps/mobile/src/components', ['ui', ...DOMAINS]),
  { target: 'apps/mobile/src/components/ui', from: 'apps/mobile/src/hooks', except: UI_HOOKS },
  {
    target: 'apps/mobile/src/components/ui',
    from: ['apps/mobile/src/auth', 'apps/mobile/src/offline'],
  },
  { target: 'apps/mobile/src/components', from: 'apps/mobile/src/screens' },
  {
    target: ['apps/mobile/src/components', 'apps/mobile/src/screens'],
    from: ['apps/mobile/src/api', 'apps/mobile/src/services'],
    message: 'Call a hook instead.',
  },
  ...createOrderZones('apps/admin/src/features', ['infrastructure', ...DOMAINS]),
  { target: 'apps/admin/src/components', from: 'apps/admin/src/features' },
];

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
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{js,jsx}'],
    rules: {
      'no-restricted-globals': ['error', ...HERMES_RESTRICTIONS.globals],
      'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS.properties],
      'no-restricted-syntax': [
        'error',
        ...HERMES_RESTRICTIONS.syntax,
        {
          selector: "ImportDeclaration[source.value='date-fns']",
          message: 'Import from date-fns/<function>: Metro bundles every module of the index.',
        },
      ],
    },
  },
]);
