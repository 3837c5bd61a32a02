const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const PHONE_SOURCES = '{app,features,components,hooks,services,lib,contract,modules}/**/*.{ts,tsx}';
const HERMES_MESSAGE = 'Hermes does not implement this API, although Node does.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/dist-*/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    // tsc reports these, and the import plugin would parse all of node_modules to do it again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    // These slow rules apply only to class components, which the app does not have.
    rules: {
      'react/no-direct-mutation-state': 'off',
      'react/require-render-return': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', __filename: 'readonly', jest: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['**/__tests__/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [PHONE_SOURCES],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: "Import by path, as in 'date-fns/format'." },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: "Import by path, as in 'lucide-react-native/icons/fish'.",
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
          property => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
      ],
    },
  },
  prettierConfig,
]);
