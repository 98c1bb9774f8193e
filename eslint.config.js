import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { importRules } from './scripts/lint/imports.js';
import { phoneRules } from './scripts/lint/phone.js';

const TESTS = ['*/test/**', 'e2e/**'];
const UNTYPED = [...TESTS, '**/*.config.ts', '**/*.{js,mjs,cjs}'];

export default defineConfig(
  {
    ignores: ['**/{dist,.cache,.data,.expo,test-results,playwright-report}/', 'mobile/{android,ios}/'],
  },
  js.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: ['error', 'smart'] } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: UNTYPED,
    extends: [tseslint.configs.strictTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // These two object to short handlers such as `() => setOpen(false)` and `() => void save()`.
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-meaningless-void-operator': 'off',
      // The kit's controls await their handlers.
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    },
  },
  {
    files: ['{mobile,website}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    // The React Compiler relies on these.
    rules: { ...reactHooks.configs.recommended.rules, 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    // Jest's mock factories cannot use imports, and Playwright's fixtures must destructure their argument.
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['backend/models/**'],
    // It rejects the plain `{ type, required }` objects of which Mongoose's schemas are made.
    rules: { '@typescript-eslint/no-unsafe-class-instance-assignment': 'off' },
  },
  importRules,
  phoneRules,
);
