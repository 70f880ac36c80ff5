const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/*.capture.ts'];

// A directory imports only from the directories after it.
const LAYERS = ['dev', 'app', 'components', 'hooks', 'store', 'services', 'locales', 'utils', 'constants', 'types'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./${higherLayer}`),
  message: `Imports are one-way: ${LAYERS.join(' > ')}.`,
}));

module.exports = defineConfig([
  globalIgnores(['**/*.gen.ts', '**/dist/', '**/.expo/', 'backend/', 'output/', 'android/', 'ios/']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      // tsc reports these without parsing every imported package again.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { args: 'none', ignoreRestSiblings: true }],
      // An async function without await is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, { target: ['./index.ts', './app.config.ts'], from: './dev' }] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        jest: 'readonly',
        afterAll: 'readonly',
        afterEach: 'readonly',
        beforeEach: 'readonly',
      },
    },
  },
  prettierConfig,
]);
