const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['**/test/**', 'e2e/**'];

/** Forbids `files` to import anything that matches `group`. */
const mayNotImport = (files, group, message) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
  },
});

const APP_ORDER =
  'Imports run screens → components → hooks → queries → stores → services → contract.';
const HOOKS = ['**/hooks/**', '**/queries/**'];
const SCREENS = ['**/screens/**', '**/navigation/**', '**/startup/**'];
const UI = [...SCREENS, '**/components/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    'app/.expo/',
    'app/ios/',
    'app/android/',
    'release/',
    'test-results/',
  ]),
  expo,
  {
    rules: {
      // tsc and the bundlers resolve imports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: [
      '{app,server,contract}/src/**/*.{ts,tsx}',
      'app/{App.tsx,index.ts}',
    ],
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },

  mayNotImport(
    ['contract/src/**'],
    ['@care/*', 'node:*', 'react*'],
    'The contract stands alone.',
  ),
  mayNotImport(
    ['app/src/services/**'],
    [...UI, ...HOOKS, '**/stores/**', 'react', 'zustand'],
    APP_ORDER,
  ),
  mayNotImport(
    ['app/src/stores/**'],
    [...UI, ...HOOKS, '**/i18n', 'i18next'],
    APP_ORDER,
  ),
  mayNotImport(['app/src/queries/**'], [...UI, '**/hooks/**'], APP_ORDER),
  mayNotImport(['app/src/hooks/**'], UI, APP_ORDER),
  mayNotImport(
    ['app/src/components/**'],
    [...SCREENS, '**/stores/**'],
    'Shared components take props.',
  ),
  mayNotImport(
    ['server/src/**/*.service.ts'],
    ['**/*.controller'],
    'Imports run controller → service → database.',
  ),
  mayNotImport(
    ['server/src/**/*.controller.ts'],
    ['**/database/**', 'kysely'],
    'Imports run controller → service → database.',
  ),
  mayNotImport(
    ['server/src/database/**'],
    ['**/*.service', '**/*.controller'],
    'Imports run controller → service → database.',
  ),
  {
    files: ['server/src/media/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: 'server/src/media',
              from: [
                'sign-in',
                'staff',
                'care-settings',
                'residents',
                'messages',
                'walls',
                'family-feed',
                'admin',
              ].map(feature => `server/src/${feature}`),
              message: 'media imports no other feature.',
            },
          ],
        },
      ],
    },
  },
]);
