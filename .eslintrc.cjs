// The tests run the phone's code on Node, which has all of these.
const message = "The phone's engine, Hermes, lacks this.";
const hermesLacks = {
  globals: ['structuredClone', 'crypto', 'TextDecoder', 'Iterator', 'Buffer', 'window', 'document', 'localStorage', 'sessionStorage'],
  methods: ['toSorted', 'toWellFormed', 'isWellFormed', 'symmetricDifference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom'],
  statics: {
    Array: ['fromAsync'],
    Intl: ['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'DurationFormat'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    AbortSignal: ['any', 'timeout'],
    URL: ['canParse', 'parse'],
  },
};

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
      files: ['app/src/**', 'common/**'],
      excludedFiles: ['*.web.js', '*.test.js'],
      rules: {
        'no-restricted-globals': ['error', ...hermesLacks.globals.map((name) => ({ name, message }))],
        'no-restricted-properties': [
          'error',
          ...hermesLacks.methods.map((property) => ({ property, message })),
          ...Object.entries(hermesLacks.statics).flatMap(([object, names]) => names.map((property) => ({ object, property, message }))),
        ],
      },
    },
    {
      files: ['app/src/scenes/**', 'app/src/components/**'],
      rules: { 'no-restricted-imports': ['error', { paths: ['axios'], patterns: ['**/api/src/**', '**/services/api'] }] },
    },
  ],
};
