import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['server', 'mobile/src/api/generated', 'e2e/output', '**/dist', '**/.expo']),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-sort': importSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-sort/exports': 'error',
      'import-sort/imports': 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/mobile/**/*.{ts,tsx}'],
    extends: [
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
      reactHooks.configs.flat.recommended,
    ],
    settings: { react: { version: '19.2' } },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'lodash', message: 'Import lodash/<function>, so that only it is bundled.' },
            { name: '@expo/vector-icons', message: 'Use Icon, which bundles only Ionicons.' },
          ],
          patterns: [{ group: ['**/dev/**'], message: 'The app must build without dev/.' }],
        },
      ],
    },
  },
  {
    // Jest's module factories and these configuration files are CommonJS.
    files: ['**/*.js', 'mobile/src/testing/setup.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
