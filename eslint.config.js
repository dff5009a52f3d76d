const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Each directory of `src`, with the other directories that it may import. */
const LAYER_IMPORTS = {
  app: ['screens', 'state', 'ui'],
  screens: ['state', 'ui', 'domain'],
  ui: ['domain'],
  state: ['domain', 'ble', 'elm327', 'storage', 'purchases'],
  domain: [],
  ble: [],
  elm327: ['ble', 'domain'],
  storage: ['domain'],
  purchases: ['domain'],
  native: [
    'ble/ble-central.ts',
    'ble/ble-error.ts',
    'domain/g-force/motion-reading.ts',
    'state/platform',
    'storage/database.ts',
  ],
};

const importZones = [
  ...Object.entries(LAYER_IMPORTS).map(([layer, allowedPaths]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedPaths].map((path) => `./${path}`),
  })),
  { target: './src/*.tsx', from: './src/!(state|ui)/**/*' },
  { target: ['./src', './index.ts'], from: ['./dev', './server', './test'] },
  { target: './server', from: ['./src', './dev', './test'] },
  { target: './dev', from: './test' },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', '**/*.generated.*'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', '{src,server,dev}/**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Hermes lacks these.
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'WebAssembly'],
      'no-restricted-properties': ['error', { property: 'toSorted' }],
    },
  },
]);
