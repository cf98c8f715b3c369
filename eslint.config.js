const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SHARED = ['domain', 'lib'];
const VISUAL = ['theme', 'components', ...SHARED];

/** What each folder of src/ may import, besides itself. */
const LAYERS = {
  app: ['navigation', 'screens', 'features', 'hooks', 'services', ...VISUAL],
  navigation: ['screens', 'features', 'hooks', 'services', ...VISUAL],
  screens: ['features', 'hooks', 'services', ...VISUAL],
  features: ['hooks', 'services', ...VISUAL],
  hooks: ['services', ...SHARED],
  platform: ['services', ...VISUAL],
  components: VISUAL,
  services: SHARED,
  theme: SHARED,
  lib: SHARED,
  domain: [],
};

const layerZones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [...new Set([layer, ...allowed])].map((name) => `./${name}`),
  message: 'Imports run one way; see docs/overview/architecture.md.',
}));

const TESTS = ['**/__tests__/**', '__integration__/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    rules: {
      eqeqeq: 'error',
      // TypeScript makes these checks, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: './dev', message: 'dev/ never ships.' },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXExpressionContainer > Literal[value=' ']",
          message: 'A phone rejects text outside a Text, even a space.',
        },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'Buffer',
      ],
    },
  },
  {
    files: ['src/{domain,services,lib}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'zustand', message: 'Use zustand/vanilla, which needs no React.' }],
          patterns: [
            {
              regex: '^@?(react|expo)([-/]|$)',
              message: 'These layers run with no screen; reach the phone through a port.',
            },
          ],
        },
      ],
    },
  },
]);
