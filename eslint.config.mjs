import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SHIPPED_FILES = ['apps/mobile/src/**', 'packages/ui/src/**'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**/*.{ts,tsx}'];
const METHODS_MISSING_IN_HERMES = ['toSorted', 'toReversed', 'toSpliced'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', '**/uniwind-types.d.ts', '**/migrations']),
  { linterOptions: { noInlineConfig: true } },
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: ['**/*.css'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_IN_HERMES.map((property) => ({
          property,
          message: 'Hermes may not implement it.',
        })),
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Button', 'Pressable', 'Switch', 'Text', 'TextInput'],
          message: 'Use the equivalent from @trisplit/ui.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescript.configs.disableTypeChecked, jest.configs['flat/recommended']],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      // The factory of `jest.mock` cannot use imports.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
