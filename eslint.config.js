const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Imports run one way: routes, components, hooks, then services, stores and the outbox. */
const importZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './server'] },
  { target: './src/components', from: './src/app' },
  { target: './src/hooks', from: ['./src/app', './src/components'] },
  {
    target: ['./src/services', './src/stores', './src/outbox', './src/utils'],
    from: ['./src/app', './src/components', './src/hooks'],
  },
];

module.exports = defineConfig([
  globalIgnores(['server/', 'dist/', '.expo/', 'src/types/api.generated.ts']),
  expoConfig,
  // These rules parse every imported package. tsc checks the same in a fraction of the time.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: the package root adds 1.8 MB to the bundle.',
            },
          ],
        },
      ],
    },
  },
]);
