import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { hermesRules } from './dev/eslint/hermesRules.mjs';
import { importDirectionConfigs } from './dev/eslint/importDirectionConfigs.mjs';

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'test-results', 'vendor']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['App.tsx', 'src/**'], ignores: [...TEST_FILES, '**/*.json'], rules: hermesRules },
  importDirectionConfigs,
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      // jest.mock factories are hoisted above imports and must call require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
