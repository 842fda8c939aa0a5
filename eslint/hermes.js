const MISSING_PROPERTIES = [
  { property: 'getRandomValues', replacement: 'services.crypto.getRandomBytes' },
  { property: 'toSorted', replacement: '[...array].sort()' },
  { object: 'Object', property: 'groupBy', replacement: 'a Map' },
  { object: 'Intl', property: 'PluralRules', replacement: "i18next's count option" },
  { object: 'Intl', property: 'Segmenter', replacement: 'Array.from(text)' },
  { object: 'Intl', property: 'RelativeTimeFormat', replacement: 'a text in en.json' },
];

module.exports = {
  files: ['index.js', 'src/**/*.{js,jsx}'],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-globals': ['error', { name: 'TextDecoder', message: 'Hermes lacks it.' }],
    'no-restricted-properties': [
      'error',
      ...MISSING_PROPERTIES.map(({ replacement, ...target }) => ({
        ...target,
        message: `Hermes lacks it. Use ${replacement}.`,
      })),
    ],
  },
};
