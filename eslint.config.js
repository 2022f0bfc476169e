const path = require('node:path');

const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const FEATURES = ['onboarding', 'home', 'plan', 'run', 'progress', 'tools', 'settings'];

// Each directory of src/, with the other directories of src/ that it may import.
const ALLOWED_IMPORTS = {
  domain: [],
  storage: ['domain'],
  services: ['storage', 'domain', 'shared/i18n', 'shared/utils'],
  shared: ['domain'],
  platform: ['domain', 'shared'],
  navigation: ['features', 'shared', 'domain'],
  ...Object.fromEntries(FEATURES.map((feature) => [`features/${feature}`, ['shared', 'domain']])),
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((allowed) => `./${allowed}`),
  })),
  { target: ['./src', './index.js'], from: ['./dev', './test', './scripts'] },
  { target: ['./src/App.js', './dev'], from: './src/platform' },
];

// Node has these built-ins and Hermes does not, so tests would pass and the phone would crash.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const GLOBALS_MISSING_IN_HERMES = ['Iterator', 'Temporal'];
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DurationFormat' },
];

const SYSTEM_TIME_SELECTORS = [
  "MemberExpression[object.name='Date'][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
];

module.exports = [
  { ignores: ['android/', 'ios/', '**/dist/', '**/.expo/', 'coverage/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: {
      globals: { ...globals['shared-node-browser'], require: 'readonly' },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    settings: {
      react: { version: 'detect' },
      'import/ignore': ['node_modules'],
      'import/resolver': {
        alias: {
          map: [
            ['@', path.join(__dirname, 'src')],
            ['@test', path.join(__dirname, 'test')],
          ],
        },
      },
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 250],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/no-unresolved': ['error', { ignore: ['^(?!\\.|@/|@test/)'] }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'unknown'], 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
        },
      ],
      'react/prop-types': 'off',
    },
  },
  {
    files: ['src/**', 'index.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/clock.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...SYSTEM_TIME_SELECTORS.map((selector) => ({
          selector,
          message: 'Read the current time from the clock adapter.',
        })),
      ],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
  { files: ['dev/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
];
