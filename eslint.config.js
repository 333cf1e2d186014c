const js = require('@eslint/js');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** A feature imports only from the features in earlier rows. */
const FEATURE_ROWS = [
  ['categories', 'accounts', 'receipts', 'shelf-life', 'lock'],
  ['budgets', 'fridge'],
  ['ledger', 'shopping'],
  ['fixed-costs', 'summary', 'receipt-capture', 'backup', 'csv'],
  ['settings'],
];

const SHARED_DIRECTORIES = [
  'components',
  'database',
  'i18n',
  'providers',
  'services',
  'store',
  'theme',
  'utils',
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const featureZones = FEATURE_ROWS.flatMap((row, rowIndex) =>
  row.map(feature => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature, ...FEATURE_ROWS.slice(0, rowIndex).flat()],
    message: 'A feature imports only from earlier rows of FEATURE_ROWS.',
  })),
);

const importZones = [
  ...featureZones,
  {
    target: SHARED_DIRECTORIES.map(directory => `src/${directory}`),
    from: ['src/features', 'src/navigation'],
    message: 'Shared code has no feature knowledge.',
  },
  {
    target: [
      'src/features',
      'src/components',
      'src/providers',
      'src/navigation',
    ],
    from: 'src/services/native',
    message: 'Use the services that the entry point passes in.',
  },
  {
    target: 'src',
    from: ['dev', 'test', 'e2e', 'scripts'],
    message: 'The phone app contains no development code.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement it on both platforms.';

const hermesRestrictions = [
  {property: 'toSorted'},
  {property: 'formatToParts'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Segmenter'},
].map(restriction => ({...restriction, message: HERMES_MESSAGE}));

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const NETWORK_MESSAGE = 'The app makes no network call.';

module.exports = defineConfig(
  {ignores: ['android', 'ios', '**/.expo', 'coverage', 'test-results']},
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-irregular-whitespace': [
        'error',
        {skipRegExps: true, skipTemplates: true},
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        {allow: ['\\.webp$', '\\.json$']},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {files: ['**/*.js'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['{src,dev,modules,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-extraneous-dependencies': [
        'error',
        {devDependencies: false},
      ],
      'import-x/no-restricted-paths': ['error', {zones: importZones}],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({name, message: NETWORK_MESSAGE})),
        ...['window', 'document', 'navigator', 'Buffer'].map(name => ({
          name,
          message: 'It does not exist on the phone.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...hermesRestrictions,
        ...NETWORK_GLOBALS.map(property => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: HERMES_MESSAGE,
        },
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'Fix a preview-only defect in dev/.',
        },
      ],
    },
  },
  {
    files: ['src/{features,components,navigation}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'It draws above the lock screen.',
        },
        ...['date-fns', 'lucide-react-native'].map(name => ({
          name,
          allowTypeImports: true,
          message: 'Import by subpath; Metro bundles the whole index.',
        })),
      ],
    },
  },
  {
    files: ['src/features/*/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [
                'react',
                'react-*',
                'kysely',
                '@/providers/*',
                '**/presentation/**',
                '**/*Repository',
              ],
              message: 'Domain code has no React, SQL or clock.',
            },
          ],
        },
      ],
    },
  },
);
