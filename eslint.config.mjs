import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const EXTENSIONS = ['.ts', '.tsx'];
const TEST_FILES = ['**/*.{spec,test}.{ts,tsx}', '**/test/**', 'e2e/**'];
const PRODUCTION_FILES = ['{core,backend,mobile}/src/**', 'mobile/{App.tsx,index.ts}'];

// Highest layer first. A directory imports only from its own layer and those after it.
const SERVER_LAYERS = [
  ['operator', 'reports', 'account'],
  ['safety', 'drivers', 'dispatch', 'pre-orders', 'earnings', 'ratings'],
  ['trips'],
  ['meter', 'presence', 'places', 'favourites', 'fares', 'photos'],
  ['realtime'],
  ['auth'],
  ['messaging', 'audit'],
  ['database', 'common'],
];
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['location'],
  ['api', 'storage', 'device'],
];

function createLayerZones(root, layers) {
  const toPath = (directory) => `${root}/${directory}`;
  return layers.slice(1).map((layer, index) => ({
    target: layer.map(toPath),
    from: layers
      .slice(0, index + 1)
      .flat()
      .map(toPath),
    message: 'A lower layer must not import from a higher layer.',
  }));
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'mobile/{android,ios,dist-all}/', 'e2e/test-results/'] },
  js.configs.recommended,
  typescript.configs.strict,
  prettier,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/parsers': { '@typescript-eslint/parser': EXTENSIONS },
      'import-x/resolver-next': [createNodeResolver({ extensions: EXTENSIONS })],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '(^|/)(dev|test)(/|$)',
              message: 'Stand-ins are passed in by a dev or test entry.',
            },
          ],
        },
      ],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...createLayerZones('backend/src', SERVER_LAYERS),
            ...createLayerZones('mobile/src', APP_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs}'],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
