const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only the layers after it. */
const LAYERS = ['shell', 'screens', 'components', 'context', 'services', 'ports', 'domain'];
const TEST_FILES = ['test/**', '**/__tests__/**'];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const LAYER_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: toPaths([...LAYERS.slice(0, index), 'adapters']),
  })),
  { target: toPaths(['services', 'ports', 'domain', 'adapters']), from: './src/ui' },
  { target: './src/ui', from: toPaths([...LAYERS, 'adapters']) },
  { target: './src/adapters', from: toPaths(['shell', 'screens', 'components', 'context']) },
  { target: ['./src', './index.ts', './functions'], from: ['./dev', './test', './tools'] },
];

const FIREBASE_PACKAGES = {
  regex: '^@?firebase',
  message: 'Import Firebase in src/adapters/firebase/ only.',
};
const FRAMEWORK_PACKAGES = {
  regex: '^@?(react|expo)',
  message: 'This layer has no React or Expo.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', '.cache', '.emulator-data']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-mutable-exports': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: ['src/adapters/firebase/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_PACKAGES] }] },
  },
  {
    files: ['src/{domain,ports,services}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [FIREBASE_PACKAGES, FRAMEWORK_PACKAGES] }],
    },
  },
]);
