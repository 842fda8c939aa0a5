const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');
const hermes = require('./eslint/hermes');
const importBoundaries = require('./eslint/importBoundaries');
const worklets = require('./eslint/worklets');

module.exports = [
  { ignores: ['android/', 'coverage/', 'dist/', 'ios/', 'vendor/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx}'],
    rules: { 'no-unused-vars': ['error', { argsIgnorePattern: '^_' }] },
  },
  {
    files: ['*.config.js', '{bench,dev,e2e,eslint,scripts,test}/**', '**/*.test.*'],
    languageOptions: { globals: globals.node },
  },
  { files: ['{bench,dev,e2e}/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['test/**', '**/*.test.*'],
    languageOptions: { globals: globals.jest },
    rules: { 'jest/expect-expect': 'error' },
  },
  ...importBoundaries,
  hermes,
  worklets,
];
