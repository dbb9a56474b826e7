const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'Product code must not import development or test code.',
};
const NATIVE_IMPORTS = {
  group: ['./native/**', '../**/native/**'],
  message: 'Only index.js imports src/native; use the Adapters interface.',
};

const DATE_FNS_INDEX = {
  name: 'date-fns',
  allowTypeImports: true,
  message: 'Metro does not remove unused exports; import date-fns/<function>.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android/',
    'build/',
    'coverage/',
    'ios/',
    'server/',
    'src/api/schema.d.ts',
    'test-results/',
    'vendor/',
  ],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-console': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [DATE_FNS_INDEX],
            patterns: [DEVELOPMENT_IMPORTS, NATIVE_IMPORTS],
          },
        ],
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['index.js'],
      rules: {
        'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
      },
    },
  ],
};
