const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** For each layer of src/, the other layers that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  catalogue: ['domain'],
  database: ['domain'],
  platform: ['domain'],
  state: ['domain', 'catalogue', 'database'],
  theme: ['domain'],
  components: ['theme', 'domain'],
  screens: ['components', 'theme', 'state', 'domain'],
  app: ['screens', 'components', 'state', 'theme'],
  'app-root.tsx': ['state', 'domain'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const productionZone = { target: ['./src', './index.tsx'], from: ['./dev', './test', './scripts'] };

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/.expo/', 'android/', 'build/', 'ios/', 'screenshots/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'fetch', '__DEV__'],
    },
  },
]);
