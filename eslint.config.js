import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const MOBILE_SOURCE = './packages/mobile/src';
const QUERY_MESSAGE = "Declare the query in the feature's queries.ts in core, so that its index is checked.";

const INDEX_IMPORTS = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module. Metro bundles the whole index.',
}));

function restrictImports({ paths = [], patterns = [] }) {
  const developmentImports = { regex: '(^|/)(dev|test)/', message: 'src/ must not import dev/ or test/.' };
  return {
    'no-restricted-imports': [
      'error',
      { paths: [...INDEX_IMPORTS, ...paths], patterns: [developmentImports, ...patterns] },
    ],
  };
}

function forbidLayers(targets, sources) {
  return {
    target: targets.map((layer) => `${MOBILE_SOURCE}/${layer}`),
    from: sources.map((layer) => `${MOBILE_SOURCE}/${layer}`),
  };
}

export default defineConfig(
  globalIgnores(['**/build/', '**/ios/', '**/android/', 'test-results/']),
  js.configs.recommended,
  typescript.configs.strict,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['packages/mobile/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['packages/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['packages/*/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      ...restrictImports({
        paths: [{ name: 'firebase/firestore', importNames: ['query', 'where', 'orderBy'], message: QUERY_MESSAGE }],
      }),
      'no-restricted-properties': [
        'error',
        { property: 'where', message: QUERY_MESSAGE },
        { property: 'collectionGroup', message: QUERY_MESSAGE },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            forbidLayers(['features'], ['app']),
            forbidLayers(['chart', 'ui', 'services'], ['app', 'features']),
            forbidLayers(['services'], ['chart', 'ui']),
          ],
        },
      ],
    },
  },
  {
    files: ['packages/core/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports({ patterns: [{ regex: '^(react|firebase|node:)', message: 'core is pure TypeScript.' }] }),
  },
  {
    files: ['packages/*/src/**/buildQuery.ts'],
    rules: { ...restrictImports({}), 'no-restricted-properties': 'off' },
  },
);
