const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', '**/testing/**', '**/*.test.{ts,tsx}'];
const PRODUCT_DIRECTORIES = ['api-client', 'design', 'frontend', 'gateway', 'panel'];

// Each row may import from itself and from the rows below it. Queries, stores and services share
// a row because the event stream and the call controller update the cache and the stores.
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['queries', 'stores', 'services'],
  ['locales'],
];

const toAppPath = (directory) => `./frontend/${directory}`;

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toAppPath),
  from: APP_LAYERS.slice(0, index + 1)
    .flat()
    .map(toAppPath),
  message: 'Imports point downward: app, components, hooks, queries/stores/services, locales.',
}));

const productZones = PRODUCT_DIRECTORIES.map((directory) => ({
  target: `./${directory}`,
  from: ['./dev', './e2e', './bench', './frontend/testing'],
  message: 'Product code must not import development or test code.',
}));

const primitiveZone = {
  target: ['./frontend/components/ui', './frontend/theme'],
  from: './frontend/queries',
  message: 'UI primitives and the theme must not read server data.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.venv/',
    '**/expo-env.d.ts',
    '{frontend,dev/phone}/{ios,android}/',
    'api-client/src/schema.ts',
    'backend/var/',
    'dev/.state/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'max-lines': ['error', { max: 300 }],
      'no-warning-comments': ['error', { terms: ['todo:', 'fixme'] }],
      // tsc checks these, and the plugin would parse all of node_modules to do the same.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...productZones, ...layerZones, primitiveZone] },
      ],
    },
  },
  {
    files: ['frontend/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The app targets iOS and Android. Pass browser adapters in from dev/preview.',
        },
      ],
    },
  },
  {
    // Playwright fixtures call a parameter named `use` and may destructure no dependency.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: TEST_FILES,
    // jest.mock factories are hoisted above imports, so they load modules with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
