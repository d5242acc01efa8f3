import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Returns a `no-restricted-imports` pattern that rejects imports from `workspaceNames`. */
function forbidWorkspaces(...workspaceNames) {
  return {
    regex: `^(@drawerful/|(\\.\\./)+)(${workspaceNames.join('|')})/`,
    message: 'Allowed import direction: test, bench -> dev -> app, server -> contract.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const appBoundary = forbidWorkspaces('server', 'dev', 'test', 'bench');
const deviceBoundary = {
  regex: 'device/(phone|browser)',
  message: 'Only an entry point imports a device implementation.',
};
const screenBoundary = {
  regex: '/screens/',
  message: 'Only navigation imports a screen.',
};
const reactBoundary = {
  regex: '^react$|^react-native$|/(components|hooks|context|navigation)/',
  message: 'Services and the API client are plain TypeScript, without React.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    'server/dist-test-*/',
    '**/test-results/',
    'app/ios/',
    'app/android/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: reactHooks.configs.recommended.rules,
  },
  {
    // Metro, Babel, Jest and the React Native CLI load their configuration as CommonJS.
    files: ['app/*.config.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['contract/**'], [forbidWorkspaces('app', 'server', 'dev', 'test', 'bench')]),
  restrictImports(['server/**'], [forbidWorkspaces('app', 'dev', 'test', 'bench')]),
  restrictImports(['dev/**'], [forbidWorkspaces('test', 'bench')]),
  restrictImports(['bench/**'], [forbidWorkspaces('test')]),
  restrictImports(['app/**'], [appBoundary]),
  restrictImports(['app/src/**'], [appBoundary, deviceBoundary]),
  restrictImports(
    ['app/src/{components,hooks,context}/**'],
    [appBoundary, deviceBoundary, screenBoundary],
  ),
  restrictImports(
    ['app/src/{services,api}/**'],
    [appBoundary, deviceBoundary, screenBoundary, reactBoundary],
  ),
);
