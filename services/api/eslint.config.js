import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import globals from 'globals';

const DOMAINS = [
  'infrastructure',
  'accounts',
  'catalog',
  'loyalty',
  'learning',
  'after-sales',
  'program',
];

function createDomainConfig(domain, index) {
  const laterDomainPatterns = DOMAINS.slice(index + 1).map((laterDomain) => ({
    regex: `^(\\.\\./)+${laterDomain}/`,
    message: `${domain} precedes ${laterDomain}. Publish a domain event instead.`,
  }));
  const repositoryPattern = {
    regex: '^(\\.\\./)+[^.].*/.*\\.repository\\.js$',
    message: "Call the other feature's service instead of its repository.",
  };
  return {
    files: [`src/${domain}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: [...laterDomainPatterns, repositoryPattern] }],
    },
  };
}

export default [
  { ignores: ['dist/'] },
  js.configs.recommended,
  {
    languageOptions: {
      globals: globals.node,
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { parserOpts: { plugins: ['decorators-legacy'] } },
      },
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  ...DOMAINS.map(createDomainConfig),
  { files: ['src/cli/**', 'bench/**'], rules: { 'no-console': 'off' } },
];
