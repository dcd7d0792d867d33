const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];
const PRODUCTION_FILES = ['index.tsx', '{app,components,lib}/**/*.{ts,tsx}'];

const ENGINE_MODULES = [
  'astronomy',
  'panchang',
  'calendar',
  'calculators',
  'civil-date',
  'assertions',
];
const PURE_MODULES = [...ENGINE_MODULES, 'cities', 'search', 'station-names', 'format'];

const toSourceGlobs = (modules) => modules.map((name) => `lib/${name}/**/*.ts`);

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.json$'] }],
      'max-lines': ['error', 400],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // tsc checks imported names, much faster than these rules do.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['./dev', './tests', './e2e', './bench', './scripts'] },
            { target: ['./lib', './components'], from: './app' },
            { target: './lib', from: './components' },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: 'Use lib/format; Intl data differs between phones.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
          (property) => ({
            property,
            message: 'Hermes lacks this method, or its result depends on the phone.',
          }),
        ),
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
      ],
    },
  },
  {
    files: toSourceGlobs(PURE_MODULES),
    ignores: TEST_FILES,
    rules: restrictImports(
      {
        regex: '^(react|expo|@expo|@react|zustand)',
        message: 'A pure module imports no React, React Native or Expo.',
      },
      {
        regex: `^@/lib/(?!${PURE_MODULES.join('|')}|i18n/languages)`,
        message: 'A pure module imports no stateful module.',
      },
    ),
  },
  {
    files: toSourceGlobs(ENGINE_MODULES),
    ignores: TEST_FILES,
    rules: restrictImports({
      regex: `^(?!\\.|@/lib/(${ENGINE_MODULES.join('|')}|format/numbers))`,
      message: 'An engine module imports no package and no stateful module.',
    }),
  },
]);
