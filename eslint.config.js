import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', 'app/__tests__/**', '**/*.test.{ts,tsx}'];

// A string outside <Text> renders in a browser and throws on a phone.
const NON_TEXT_PARENT = ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/])';
const rawTextSelectors = [
  `${NON_TEXT_PARENT} > JSXText[value=/\\S/]`,
  `${NON_TEXT_PARENT} > JSXExpressionContainer > :matches(Literal, TemplateLiteral, CallExpression[callee.name=/^(t|format.*|joinDetails)$/])`,
];

export default defineConfig(
  globalIgnores(['**/dist/', '.cache/', 'test-results/', 'app/android/', 'app/ios/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'dev/web/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['app/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...rawTextSelectors.map(selector => ({
          selector,
          message: 'Text must be inside <AppText>.',
        })),
      ],
    },
  },
  // React Native's code generator requires an interface.
  {
    files: ['app/src/device/native/specs/*.ts'],
    rules: { '@typescript-eslint/consistent-type-definitions': 'off' },
  },
  {
    files: ['app/*.config.js', 'app/__tests__/**/*.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern.
  {
    files: ['test/**/*.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
