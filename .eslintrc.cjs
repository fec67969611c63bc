module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2024: true, node: true },
  ignorePatterns: ['dist/', 'data/', 'test-results/', 'app/android/', 'app/ios/'],
  rules: {
    curly: 'off',
    'no-shadow': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'no-return-assign': ['error', 'except-parens'],
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'react-native/no-inline-styles': 'off',
  },
  overrides: [
    { files: ['*.js', '*.mjs', '*.cjs'], parser: 'espree', parserOptions: { ecmaVersion: 2024, sourceType: 'module', ecmaFeatures: { jsx: true } } },
    { files: ['*.web.js', 'app/web/**', 'e2e/**', 'bench/**'], env: { browser: true } },
    { files: ['api/test/**', 'app/test/**', '*.test.js'], env: { jest: true }, rules: { 'react-hooks/rules-of-hooks': 'off' } },
    // Playwright hands a fixture a function that it calls `use`, and reads a test's fixtures from its first parameter.
    { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
    { files: ['api/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-restricted-imports': ['error', { patterns: ['**/app/src/**'] }] } },
    { files: ['common/**'], rules: { 'no-restricted-imports': ['error', { patterns: ['**/api/**', '**/app/**', 'node:*', 'react*'] }] } },
    {
      files: ['app/src/scenes/**', 'app/src/components/**'],
      rules: { 'no-restricted-imports': ['error', { paths: ['axios'], patterns: ['**/api/src/**', '**/services/api'] }] },
    },
  ],
};
