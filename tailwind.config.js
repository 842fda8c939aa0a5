const { DEFAULT_COLORS, RADII } = require('./src/constants/tokens');

const colors = Object.fromEntries(
  Object.keys(DEFAULT_COLORS).map(name => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

module.exports = {
  content: ['./src/**/*.jsx'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors,
      borderRadius: { card: `${RADII.card}px`, field: `${RADII.field}px` },
    },
  },
};
